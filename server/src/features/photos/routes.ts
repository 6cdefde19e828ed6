import * as contract from '@family/core/contract';

import type { Api, Caller } from '../../http/api';
import type { Services } from '../../infra/services';
import { deletePhoto, deletePhotos } from './deletions';
import { editDates, editPhoto } from './edits';
import { readFeed } from './feed';
import { imageSizes } from './files';
import { asPhoto, requirePhoto, type PhotoKey } from './records';
import { sendImage } from './send-image';
import { listStoryVersions } from './stories';
import { addPhoto } from './upload';
import { readUploadForm } from './upload-form';
import { createUploadRoom } from './upload-room';

const params = contract.idParams;
const photoOrClash = { 200: contract.photo, 409: contract.photoErrorBody };

function keyOf({ caller, params }: { caller: Caller; params: { id: string } }): PhotoKey {
  return { ownerId: caller.userId, id: params.id };
}

export function photoRoutes(api: Api, services: Services): void {
  const { db, media } = services;
  const holdRoom = createUploadRoom();

  api.post(
    '/photos',
    {
      schema: {
        consumes: ['multipart/form-data'],
        response: { 200: contract.photo, 201: contract.photo },
      },
    },
    async (request, reply) => {
      holdRoom(request, reply);
      const form = await readUploadForm(request, reply);
      const { photo, isNew } = await addPhoto(services, request.caller.userId, form);
      return reply.code(isNew ? 201 : 200).send(photo);
    },
  );

  api.get(
    '/photos',
    { schema: { querystring: contract.feedQuery, response: { 200: contract.feedPage } } },
    ({ caller, query }) => readFeed(db, caller.userId, query),
  );

  api.post(
    '/photos/dates',
    { schema: { body: contract.dateEdits, response: { 200: contract.batchResults } } },
    async ({ caller, body }) => ({
      results: await editDates(services, caller.userId, body.edits),
    }),
  );

  api.get(
    '/photos/:id',
    { schema: { params, response: { 200: contract.photo } } },
    async (request) => asPhoto(await requirePhoto(db, keyOf(request))),
  );

  api.patch(
    '/photos/:id',
    { schema: { params, body: contract.photoEdit, response: photoOrClash } },
    (request) => editPhoto(services, keyOf(request), request.body),
  );

  api.delete(
    '/photos/:id',
    { schema: { params, querystring: contract.deleteQuery } },
    async ({ caller, params, query }, reply) => {
      await deletePhoto(services, caller.userId, { ...params, ...query });
      return reply.code(204).send();
    },
  );

  api.post(
    '/photos/deletions',
    { schema: { body: contract.photoDeletions, response: { 200: contract.batchResults } } },
    async ({ caller, body }) => ({
      results: await deletePhotos(services, caller.userId, body.deletions),
    }),
  );

  api.get(
    '/photos/:id/story-versions',
    { schema: { params, response: { 200: contract.storyVersions } } },
    async (request) => ({
      versions: await listStoryVersions(db, keyOf(request)),
    }),
  );

  for (const size of imageSizes) {
    api.get(
      `/photos/:id/${size}`,
      { schema: { params }, compress: false },
      async (request, reply) => {
        const { storageFileId } = await requirePhoto(db, keyOf(request));
        return sendImage(reply, media, storageFileId, size);
      },
    );
  }
}
