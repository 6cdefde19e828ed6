import { createAccountTables } from './account-tables';
import { createCampfireTables } from './campfire-tables';
import { key, required } from './columns';
import { createPhotoTables } from './photo-tables';
import { createReflectionTables } from './reflection-tables';
import type { Db } from './tables';

export async function createFormat1(db: Db): Promise<void> {
  await createAccountTables(db);
  await createPhotoTables(db);
  await createCampfireTables(db);
  await createReflectionTables(db);
  await db.schema
    .createTable('jobs')
    .addColumn('kind', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('claims', 'integer', required)
    .addPrimaryKeyConstraint('jobsKey', ['kind', 'subject'])
    .execute();
  await db.schema
    .createTable('jobHolds')
    .addColumn('id', 'text', key)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('jobsByDue').on('jobs').column('dueAt').execute();
}
