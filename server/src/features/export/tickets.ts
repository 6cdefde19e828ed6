/** A download link cannot carry the bearer token, so it carries a ticket: brief, and good once. */

import { randomBytes } from 'node:crypto';

import type { Caller } from '../../http/api';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import { sha256 } from '../../infra/sha256';

const TICKET_LIFE_MS = 5 * 60_000;

export async function issueTicket({ db, now }: Services, { tokenHash }: Caller): Promise<string> {
  const ticket = randomBytes(32).toString('base64url');
  await db.deleteFrom('exportTickets').where('expiresAt', '<=', now()).execute();
  await db
    .insertInto('exportTickets')
    .values({ ticketHash: sha256(ticket), tokenHash, expiresAt: now() + TICKET_LIFE_MS })
    .execute();
  return ticket;
}

/** The id of the ticket's owner. A ticket ends with the session that asked for it. */
export async function redeemTicket({ db, now }: Services, ticket: string): Promise<string> {
  const taken = await db
    .deleteFrom('exportTickets')
    .where('ticketHash', '=', sha256(ticket))
    .where('expiresAt', '>', now())
    .returning('tokenHash')
    .executeTakeFirst();
  const session =
    taken &&
    (await db
      .selectFrom('sessions')
      .select('userId')
      .where('tokenHash', '=', taken.tokenHash)
      .where('revoked', '=', 0)
      .executeTakeFirst());
  if (!session)
    throw new Refusal(
      'unauthorized',
      'This link has been used or has expired. Export again from the app.',
    );
  return session.userId;
}
