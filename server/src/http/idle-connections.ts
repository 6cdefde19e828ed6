import type { Socket } from 'node:net';

import type { Api } from './api';

const SWEEP_MS = 100;

/**
 * Closing would wait over a minute for a connection that falls idle after its request, and for ever
 * for one that a browser opened and never used.
 */
export function dropIdleConnectionsOnClose(api: Api): void {
  const sockets = new Set<Socket>();
  api.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  api.addHook('preClose', (done) => {
    const sweep = setInterval(() => {
      api.server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      if (sockets.size === 0) clearInterval(sweep);
    }, SWEEP_MS).unref();
    done();
  });
}
