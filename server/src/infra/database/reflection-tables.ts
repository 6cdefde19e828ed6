import { key, ofUser, required } from './columns';
import type { Db } from './tables';

export async function createReflectionTables({ schema }: Db): Promise<void> {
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
