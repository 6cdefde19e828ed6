import { createCampfireTables } from './campfire-tables';
import { key, ofUser, required, unique } from './columns';
import { createReflectionTables } from './reflection-tables';
import type { Db } from './tables';

async function createAccountTables({ schema }: Db): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('authId', 'text', required)
    .addColumn('email', 'text', unique)
    .addColumn('emailProved', 'integer', required)
    .addColumn('passwordHash', 'text')
    .addColumn('googleSubject', 'text', (column) => column.unique())
    .addColumn('displayName', 'text', required)
    .addColumn('aiConsent', 'integer', required)
    .addColumn('aiConsentAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('deletionState', 'text', required)
    .addColumn('changeCount', 'bigint', required)
    .addColumn('photoCount', 'integer', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', ofUser)
    .addColumn('revoked', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema
    .createTable('exportTickets')
    .addColumn('ticketHash', 'text', key)
    .addColumn('tokenHash', 'text', (column) =>
      column.notNull().references('sessions.tokenHash').onDelete('cascade'),
    )
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createTable('erasedTokens').addColumn('tokenHash', 'text', key).execute();
  await schema
    .createTable('resetCodes')
    .addColumn('userId', 'text', ofUser)
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('resetCodesKey', ['userId', 'codeHash'])
    .execute();
  await schema
    .createTable('knownDevices')
    .addColumn('userId', 'text', ofUser)
    .addColumn('deviceHash', 'text', required)
    .addPrimaryKeyConstraint('knownDevicesKey', ['userId', 'deviceHash'])
    .execute();
  await schema
    .createTable('attempts')
    .addColumn('subjectHash', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .addPrimaryKeyConstraint('attemptsKey', ['subjectHash', 'scope'])
    .execute();
  await schema.createIndex('attemptsByReset').on('attempts').column('resetsAt').execute();
}

async function createPhotoTables({ schema }: Db): Promise<void> {
  await schema
    .createTable('photos')
    .addColumn('ownerId', 'text', ofUser)
    .addColumn('id', 'text', required)
    .addColumn('version', 'bigint', required)
    .addColumn('storageFileId', 'text', required)
    .addColumn('sourceHash', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('fullBytes', 'integer', required)
    .addColumn('thumbhash', 'text', required)
    .addColumn('takenAt', 'text')
    .addColumn('takenAtPrecision', 'text')
    .addColumn('needsDate', 'integer', required)
    .addColumn('fileDateDoubted', 'integer', required)
    .addColumn('fileDate', 'text')
    .addColumn('fileName', 'text')
    .addColumn('albumName', 'text')
    .addColumn('addedAt', 'bigint', required)
    .addColumn('addedOn', 'text', required)
    .addColumn('pickOrder', 'bigint', required)
    .addColumn('storyRevision', 'integer', required)
    .addColumn('storySavedAt', 'bigint', required)
    .addColumn('storyConflicts', 'text', required)
    .addColumn('story', 'text')
    .addPrimaryKeyConstraint('photosKey', ['ownerId', 'id'])
    .addUniqueConstraint('photosBySource', ['ownerId', 'sourceHash'])
    .addUniqueConstraint('photosByVersion', ['ownerId', 'version'])
    .execute();
  await schema
    .createTable('deletedPhotos')
    .addColumn('ownerId', 'text', ofUser)
    .addColumn('id', 'text', required)
    .addColumn('version', 'bigint', required)
    .addPrimaryKeyConstraint('deletedPhotosKey', ['ownerId', 'id'])
    .addUniqueConstraint('deletedPhotosByVersion', ['ownerId', 'version'])
    .execute();
  await schema
    .createTable('storyVersions')
    .addColumn('ownerId', 'text', required)
    .addColumn('photoId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('savedAt', 'bigint', required)
    .addColumn('editedRevision', 'bigint')
    .addColumn('retiredAtRevision', 'integer', required)
    .addColumn('text', 'text')
    .addPrimaryKeyConstraint('storyVersionsKey', ['ownerId', 'photoId', 'id'])
    .addForeignKeyConstraint(
      'storyVersionsPhoto',
      ['ownerId', 'photoId'],
      'photos',
      ['ownerId', 'id'],
      (link) => link.onDelete('cascade'),
    )
    .execute();
}

export async function createFormat1(db: Db): Promise<void> {
  await createAccountTables(db);
  await createPhotoTables(db);
  await createCampfireTables(db);
  await createReflectionTables(db.schema);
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
