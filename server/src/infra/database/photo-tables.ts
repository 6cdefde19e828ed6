import { ofUser, required } from './columns';
import type { Db } from './tables';

export async function createPhotoTables({ schema }: Db): Promise<void> {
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
