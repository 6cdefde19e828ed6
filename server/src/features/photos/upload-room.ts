/** An upload is held in memory, so those that are under way share a fixed amount of it. */

import type { FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from '../../infra/refusal';
import { declaredBytes } from './upload-form';

const MEGABYTE = 1024 ** 2;
/** Room for about 450 of the app's uploads, and 80 of one account's. */
const ROOM_BYTES = 256 * MEGABYTE;
const ACCOUNT_BYTES = 48 * MEGABYTE;

/** The function that it returns holds room for a request until it is answered or cut off. */
export function createUploadRoom(): (request: FastifyRequest, reply: FastifyReply) => void {
  const heldBy = new Map<string, number>();
  let held = 0;

  function hold(userId: string, bytes: number): void {
    const theirs = (heldBy.get(userId) ?? 0) + bytes;
    held += bytes;
    if (theirs > 0) heldBy.set(userId, theirs);
    else heldBy.delete(userId);
  }

  return (request, reply) => {
    const [{ userId }, bytes] = [request.caller, declaredBytes(request)];
    if (held + bytes > ROOM_BYTES || (heldBy.get(userId) ?? 0) + bytes > ACCOUNT_BYTES)
      throw new Refusal('unavailable', 'Too many uploads are under way. Send it again shortly.');
    if (reply.raw.closed) return;
    hold(userId, bytes);
    reply.raw.once('close', () => hold(userId, -bytes));
  };
}
