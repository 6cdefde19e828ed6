/** Fastify with what every route shares: validation, errors, headers, compression and logging. */

import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';

import { Refusal } from '../infra/refusal';
import type { Settings } from '../infra/settings';
import type { Api } from './api';
import { answerError, loggableError } from './errors';
import { dropIdleConnectionsOnClose } from './idle-connections';
import { takeTurns } from './take-turns';

/** Long enough for the largest upload on a 2G connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** No `upgrade-insecure-requests`: a home server is often reached over plain http. */
const contentPolicy = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:'],
  workerSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'self'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const setSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: contentPolicy },
  // Google's sign-in window returns to this origin and must still find its opener.
  crossOriginOpenerPolicy: false,
  strictTransportSecurity: { includeSubDomains: false },
});

export interface LogStream {
  write(line: string): void;
}

export async function createApi(settings: Settings, logStream?: LogStream): Promise<Api> {
  const api = fastify({
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
    logger: {
      level: settings.LOG_LEVEL,
      stream: logStream,
      serializers: {
        // The route's pattern only: a real address can hold a download ticket.
        req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
        err: loggableError,
      },
    },
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
  dropIdleConnectionsOnClose(api);
  api.addHook('onRequest', takeTurns());
  api.addHook('onRequest', (request, reply, done) => {
    void reply.header('cache-control', 'private, no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  await api.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // Up to here, setting up a stream costs more than the compression.
    syncThreshold: 64 * 1024,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } },
  });
  await api.register(multipart);
  await api.register(rateLimit, { global: false });
  await api.register(swagger, {
    openapi: {
      info: { title: 'Family Memorial Photo', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: route.route.config?.isPublic ? { ...schema, security: [] } : schema };
    },
  });
  return api;
}
