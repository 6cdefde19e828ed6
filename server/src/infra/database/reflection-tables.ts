import type { Persona } from '@family/core';
import type { SchemaModule } from 'kysely';

import { key, ofUser, required } from './columns';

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
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', required)
    .addColumn('photoId', 'text', required)
    .addColumn('persona', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('localDate', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('isSample', 'integer', required)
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
    .addColumn('userId', 'text', (column) => ofUser(column).primaryKey())
    .addColumn('localDate', 'text', required)
    .addColumn('used', 'integer', required)
    .execute();
}
