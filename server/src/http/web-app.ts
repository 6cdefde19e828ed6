import { extname } from 'node:path';

import fastifyStatic from '@fastify/static';

import type { Api } from './api';

/** The build puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const options = { config: { isPublic: true }, schema: { hide: true }, compress: false } as const;

/** Serves the browser build under /app/. A path that names no file is one of the app's screens. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const isHashed = HASHED_NAME.test(path.slice(root.length));
      void reply.header(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const path of ['/', '/app']) api.get(path, options, (_, reply) => reply.redirect('/app/'));
  api.get<{ Params: { '*': string } }>('/app/*', options, ({ params: { '*': path } }, reply) =>
    reply.sendFile(extname(path) ? path : 'index.html'),
  );
}
