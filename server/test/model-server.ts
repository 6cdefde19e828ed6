import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { createStandIn } from '../src/infra/model/stand-in';

/** The stand-in behind real HTTP on loopback, where a model's server would be. */
export async function startModelServer() {
  const standIn = createStandIn({ keepsRequests: true });
  const server = createServer(async (request, response) => {
    if (request.url !== '/v1/chat/completions') return response.writeHead(404).end();
    const answer = await standIn.answer(await text(request));
    response
      .writeHead(answer.status, { 'content-type': 'application/json' })
      .end(await answer.text());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    standIn,
    settings: { AI_BASE_URL: `http://127.0.0.1:${port}/v1`, AI_MODEL: 'stand-in' },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
