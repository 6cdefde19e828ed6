import * as contract from '@family/core/contract';

import type { Api } from '../../http/api';
import { connectModel } from '../../infra/model/client';
import type { Services } from '../../infra/services';
import { listReflections, writeReflection, type Writer } from './reflections';

export function reflectionRoutes(api: Api, services: Services): void {
  const writer: Writer = {
    model: connectModel(services.settings),
    onFailure: (err) => api.log.warn({ err }, 'A reflection could not be written.'),
  };
  const lastRequests = new Map<string, Promise<unknown>>();

  /** One user's requests take turns, so that those past the limit never reach the model. */
  async function inTurn<Result>(userId: string, task: () => Promise<Result>): Promise<Result> {
    const result = (lastRequests.get(userId) ?? Promise.resolve()).then(task, task);
    lastRequests.set(userId, result);
    try {
      return await result;
    } finally {
      if (lastRequests.get(userId) === result) lastRequests.delete(userId);
    }
  }

  api.post(
    '/reflections',
    { schema: { body: contract.reflectionRequest, response: { 200: contract.newReflection } } },
    ({ caller: { userId }, body }) =>
      inTurn(userId, () => writeReflection(services, writer, userId, body)),
  );

  api.get(
    '/reflections',
    {
      schema: {
        querystring: contract.reflectionsQuery,
        response: { 200: contract.reflectionList },
      },
    },
    ({ caller, query }) => listReflections(services, caller.userId, query.timeZone),
  );
}
