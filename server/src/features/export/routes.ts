import type { Language } from '@family/core';
import * as contract from '@family/core/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { Api } from '../../http/api';
import type { Services } from '../../infra/services';
import { imageBytes, openArchive } from './archive';
import { issueTicket, redeemTicket } from './tickets';

/** A HEAD request would use up a ticket, or build a whole archive for nobody. */
const download = { exposeHeadRoute: false, compress: false } as const;

export function exportRoutes(api: Api, services: Services): void {
  async function sendArchive(
    reply: FastifyReply,
    ownerId: string,
    language: Language,
  ): Promise<FastifyReply> {
    const archive = await openArchive(services, ownerId, language);
    return reply
      .type('application/zip')
      .header('content-disposition', 'attachment; filename="family-photos.zip"')
      .send(archive);
  }

  api.get(
    '/export',
    { ...download, schema: { querystring: contract.exportOptions } },
    ({ caller, query }, reply) => sendArchive(reply, caller.userId, query.language),
  );

  api.post(
    '/export/tickets',
    {
      schema: { body: contract.exportOptions.nullish(), response: { 200: contract.exportTicket } },
    },
    async ({ caller, body }) => {
      const { language } = contract.exportOptions.parse(body ?? {});
      return {
        url: `/export/tickets/${await issueTicket(services, caller)}?language=${language}`,
        aboutBytes: await imageBytes(services.db, caller.userId),
      };
    },
  );

  api.get(
    '/export/tickets/:ticket',
    {
      ...download,
      config: { isPublic: true },
      schema: { params: z.object({ ticket: z.string() }), querystring: contract.exportOptions },
    },
    async ({ params, query }, reply) =>
      sendArchive(reply, await redeemTicket(services, params.ticket), query.language),
  );
}
