import type { Persona } from '@family/core';
import type { SchemaModule } from 'kysely';

export interface ReflectionRow {
  id: string;
  userId: string;
  photoId: string;
  persona: Persona;
  text: string;
  localDate: string;
  createdAt: number;
  isSample: 0 | 1;
}

export interface ReflectionTables {
  reflections: ReflectionRow;
  /** One row for each user: the latest day on which they had a reflection. */
  dailyQuotas: { userId: string; localDate: string; used: number };
}

export async function createReflectionTables(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('reflections')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('userId', 'text', (column) => column.notNull())
    .addColumn('photoId', 'text', (column) => column.notNull())
    .addColumn('persona', 'text', (column) => column.notNull())
    .addColumn('text', 'text', (column) => column.notNull())
    .addColumn('localDate', 'text', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .addColumn('isSample', 'integer', (column) => column.notNull())
    .addForeignKeyConstraint(
      'reflectionsPhoto',
      ['userId', 'photoId'],
      'photos',
      ['ownerId', 'id'],
      (link) => link.onDelete('cascade'),
    )
    .execute();
  await schema
    .createIndex('reflectionsByPhoto')
    .on('reflections')
    .columns(['userId', 'photoId'])
    .execute();
  await schema
    .createTable('dailyQuotas')
    .addColumn('userId', 'text', (column) =>
      column.notNull().primaryKey().references('users.id').onDelete('cascade'),
    )
    .addColumn('localDate', 'text', (column) => column.notNull())
    .addColumn('used', 'integer', (column) => column.notNull())
    .execute();
}
