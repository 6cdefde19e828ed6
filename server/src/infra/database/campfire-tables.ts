import { key, ofUser, required, unique, type Column } from './columns';
import type { Db } from './tables';

const ofCampfire = (column: Column): Column =>
  column.notNull().references('campfires.id').onDelete('cascade');

export async function createCampfireTables({ schema }: Db): Promise<void> {
  await schema
    .createTable('campfires')
    .addColumn('id', 'text', key)
    .addColumn('hostId', 'text', ofUser)
    .addColumn('title', 'text', required)
    .addColumn('subjectType', 'text', required)
    .addColumn('inviteCode', 'text', unique)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('changeCount', 'bigint', required)
    .execute();
  await schema.createIndex('campfiresByHost').on('campfires').column('hostId').execute();
  await schema
    .createTable('memberships')
    .addColumn('campfireId', 'text', ofCampfire)
    .addColumn('userId', 'text', ofUser)
    .addColumn('joinedAt', 'bigint', required)
    .addPrimaryKeyConstraint('membershipsKey', ['campfireId', 'userId'])
    .execute();
  await schema.createIndex('membershipsByUser').on('memberships').column('userId').execute();
  await schema
    .createTable('entries')
    .addColumn('id', 'text', key)
    .addColumn('campfireId', 'text', ofCampfire)
    .addColumn('position', 'bigint', required)
    .addColumn('authorId', 'text', ofUser)
    .addColumn('kind', 'text', required)
    .addColumn('photoId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('editedAt', 'bigint')
    .addColumn('text', 'text', required)
    .addUniqueConstraint('entriesByPosition', ['campfireId', 'position'])
    .execute();
  await schema
    .createIndex('entriesByAuthor')
    .on('entries')
    .columns(['authorId', 'photoId'])
    .execute();
}
