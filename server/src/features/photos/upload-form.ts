/** Reads the multipart body of `POST /photos`, within fixed bounds of size and silence. */

import { limits } from '@family/core';
import { uploadMeta } from '@family/core/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { Refusal } from '../../infra/refusal';

const META_BYTES = 1024 * 1024;
const MOST_BYTES = limits.uploadBytes + META_BYTES;
const SILENCE_MS = 60_000;

/** A bad `fileDate` must not cost the photo, so it is judged later, and dropped. */
const sentMeta = uploadMeta.extend({ fileDate: z.unknown().optional() });

export interface UploadForm {
  meta: z.infer<typeof sentMeta>;
  file: Buffer;
}

const tooLarge = (): Refusal =>
  new Refusal('too_large', `An upload may be ${limits.uploadBytes / 1024 ** 2} MB at most.`);

const malformed = (): Refusal =>
  new Refusal('invalid_request', 'Send multipart form data: `meta` as JSON, then `file`.');

/** The most that the request can bring. */
export function declaredBytes({ headers }: FastifyRequest): number {
  const bytes = Number(headers['content-length'] ?? MOST_BYTES);
  if (bytes > MOST_BYTES) throw tooLarge();
  return bytes;
}

async function readParts(request: FastifyRequest): Promise<{ meta: unknown; file?: Buffer }> {
  let meta: unknown;
  let file: Buffer | undefined;
  try {
    const bounds = { fileSize: limits.uploadBytes, fieldSize: META_BYTES, parts: 4, files: 2 };
    for await (const part of request.parts({ limits: bounds })) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      if (part.fieldname === 'file' && Buffer.isBuffer(value)) file = value;
      if (part.fieldname !== 'meta') continue;
      // The parser has already read a field that was labelled as JSON.
      meta =
        typeof value === 'string' || Buffer.isBuffer(value) ? JSON.parse(value.toString()) : value;
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? tooLarge()
      : malformed();
  }
  return { meta, file };
}

export async function readUploadForm(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<UploadForm> {
  const parts = readParts(request);
  const outOfBounds = new Promise<never>((_, reject) => {
    // The parser would say so only at the end of a body that may have none.
    let received = 0;
    request.raw.on('data', ({ length }: Buffer) => {
      if (received <= MOST_BYTES && (received += length) > MOST_BYTES) reject(tooLarge());
    });
    request.raw.setTimeout(SILENCE_MS, () => {
      void reply.header('connection', 'close');
      reject(new Refusal('upload_stalled', 'The upload stopped arriving.'));
    });
  });
  const { meta, file } = await Promise.race([parts, outOfBounds]).finally(() =>
    request.raw.setTimeout(0),
  );
  if (!meta || !file) throw malformed();
  return { meta: sentMeta.parse(meta), file };
}
