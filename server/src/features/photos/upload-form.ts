/** Reads the multipart body of `POST /photos`, within fixed bounds of size and silence. */

import { limits } from '@family/core';
import { uploadMeta } from '@family/core/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { Refusal } from '../../infra/refusal';

const META_BYTES = 1024 * 1024;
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

async function readParts(request: FastifyRequest): Promise<{ meta: unknown; file?: Buffer }> {
  let meta: unknown;
  let file: Buffer | undefined;
  try {
    const bounds = { fileSize: limits.uploadBytes, fieldSize: META_BYTES, parts: 4 };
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
  if (Number(request.headers['content-length']) > limits.uploadBytes + META_BYTES) throw tooLarge();
  const stalled = new Promise<never>((_, reject) => {
    request.raw.setTimeout(SILENCE_MS, () => {
      void reply.header('connection', 'close');
      reject(new Refusal('upload_stalled', 'The upload stopped arriving.'));
    });
  });
  const { meta, file } = await Promise.race([readParts(request), stalled]).finally(() =>
    request.raw.setTimeout(0),
  );
  if (!meta || !file) throw malformed();
  return { meta: sentMeta.parse(meta), file };
}
