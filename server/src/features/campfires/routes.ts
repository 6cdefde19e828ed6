import * as contract from '@family/core/contract';

import type { Api, Caller } from '../../http/api';
import type { Services } from '../../infra/services';
import { imageSizes } from '../photos/files';
import { sendImage } from '../photos/send-image';
import type { Visit } from './access';
import { deleteEntry, editEntry, postEntry } from './entries';
import { readEntries, sharedFileId } from './feed';
import { deleteCampfire, editCampfire, lightCampfire, unusedInviteCode } from './hosting';
import { listCampfires, readCampfire, readStake } from './listing';
import { joinCampfire, leaveCampfire, listMembers, removeMember } from './members';

const params = contract.idParams;

function visitOf({ caller, params }: { caller: Caller; params: { id: string } }): Visit {
  return { campfireId: params.id, userId: caller.userId };
}

function entryRoutes(api: Api, services: Services): void {
  const { db, media } = services;
  const response = { 200: contract.entry };

  api.get(
    '/campfires/:id/entries',
    { schema: { params, querystring: contract.entryQuery, response: { 200: contract.entryPage } } },
    (request) => readEntries(db, visitOf(request), request.query),
  );

  api.post('/entries', { schema: { body: contract.newEntry, response } }, ({ caller, body }) =>
    postEntry(services, caller.userId, body),
  );

  api.patch(
    '/entries/:id',
    { schema: { params, body: contract.entryEdit, response } },
    ({ caller, params, body }) => editEntry(services, caller.userId, params.id, body),
  );

  api.delete('/entries/:id', { schema: { params } }, async ({ caller, params }, reply) => {
    await deleteEntry(db, caller.userId, params.id);
    return reply.code(204).send();
  });

  for (const size of imageSizes) {
    api.get(
      `/entries/:id/photo/${size}`,
      { schema: { params }, compress: false },
      async ({ caller, params }, reply) =>
        sendImage(reply, media, await sharedFileId(db, caller.userId, params.id), size),
    );
  }
}

export function campfireRoutes(api: Api, services: Services): void {
  const { db } = services;
  const response = { 200: contract.campfire };

  api.get(
    '/campfires',
    { schema: { response: { 200: contract.campfireList } } },
    async ({ caller }) => ({
      campfires: await listCampfires(db, caller.userId),
    }),
  );

  api.post('/campfires', { schema: { body: contract.newCampfire, response } }, ({ caller, body }) =>
    lightCampfire(services, caller.userId, body),
  );

  api.post(
    '/campfires/join',
    { schema: { body: contract.joinBody, response } },
    ({ caller, body }) => joinCampfire(services, caller.userId, body.code),
  );

  api.get('/campfires/:id', { schema: { params, response } }, (request) =>
    readCampfire(db, visitOf(request)),
  );

  api.patch(
    '/campfires/:id',
    { schema: { params, body: contract.campfireEdit, response } },
    (request) => editCampfire(db, visitOf(request), request.body),
  );

  api.post('/campfires/:id/regenerate-code', { schema: { params, response } }, async (request) =>
    editCampfire(db, visitOf(request), { inviteCode: await unusedInviteCode(db) }),
  );

  api.post('/campfires/:id/close', { schema: { params, response } }, (request) =>
    editCampfire(db, visitOf(request), { state: 'closed' }),
  );

  api.delete('/campfires/:id', { schema: { params } }, async (request, reply) => {
    await deleteCampfire(db, visitOf(request));
    return reply.code(204).send();
  });

  api.post('/campfires/:id/leave', { schema: { params } }, async (request, reply) => {
    await leaveCampfire(db, visitOf(request));
    return reply.code(204).send();
  });

  api.get(
    '/campfires/:id/members',
    { schema: { params, response: { 200: contract.memberList } } },
    async (request) => ({
      members: await listMembers(db, visitOf(request)),
    }),
  );

  api.delete(
    '/campfires/:id/members/:userId',
    { schema: { params: contract.memberParams, response } },
    (request) => removeMember(db, visitOf(request), request.params.userId),
  );

  api.get(
    '/me/campfire-stake',
    { schema: { response: { 200: contract.campfireStake } } },
    ({ caller }) => readStake(db, caller.userId),
  );

  entryRoutes(api, services);
}
