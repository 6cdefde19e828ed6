/**
 * Where a guess comes from. A mobile network puts thousands of people behind one address, so a
 * device that has signed in to an account before is told apart from them, by a cookie.
 */

import { randomBytes } from 'node:crypto';

import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Db } from '../../infra/database/tables';
import { sha256 } from '../../infra/sha256';

export interface Origin {
  /** Guesses that share a key share an allowance. */
  key: string;
  isKnownDevice: boolean;
}

const DEVICE_COOKIE = /(?:^|; )device=([\w-]{43})(?:;|$)/;
/** The longest that browsers allow. */
const COOKIE_SECONDS = 400 * 86_400;

const deviceOf = ({ headers }: FastifyRequest): string | undefined =>
  DEVICE_COOKIE.exec(headers.cookie ?? '')?.[1];

export async function originOf(db: Db, request: FastifyRequest, email: string): Promise<Origin> {
  const known = await db
    .selectFrom('knownDevices')
    .innerJoin('users', 'users.id', 'knownDevices.userId')
    .select('deviceHash')
    .where('email', '=', email)
    .where('deviceHash', '=', sha256(deviceOf(request) ?? ''))
    .executeTakeFirst();
  // One IPv6 subscriber holds a whole range of addresses, which counts as one.
  return { key: known?.deviceHash ?? normalizeIP(request.ip), isKnownDevice: known !== undefined };
}

/** The cookie is random, names no account and signs nobody in. */
export async function rememberDevice(db: Db, reply: FastifyReply, userId: string): Promise<void> {
  const device = deviceOf(reply.request) ?? randomBytes(32).toString('base64url');
  await db
    .insertInto('knownDevices')
    .values({ userId, deviceHash: sha256(device) })
    .onConflict((clash) => clash.doNothing())
    .execute();
  const secure = reply.request.protocol === 'https' ? '; Secure' : '';
  void reply.header(
    'set-cookie',
    `device=${device}; Max-Age=${COOKIE_SECONDS}; Path=/auth; HttpOnly; SameSite=Strict${secure}`,
  );
}
