/** Signing in with a Google ID token. */

import { limits, normalizeEmail, requiredTextProblem, storableText } from '@family/core';
import type { SignedIn } from '@family/core/contract';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import type { Db, UserRow } from '../../infra/database/tables';
import { Refusal } from '../../infra/refusal';
import type { Services } from '../../infra/services';
import type { Settings } from '../../infra/settings';
import { startSession } from './sessions';
import { findUser, insertUser, updateUser } from './users';

/** Others see the display name, so the email address never stands in for a missing one. */
const NAMELESS = 'Family member';

const verifiedClaims = z.object({
  sub: z.string().min(1),
  email: z.string().overwrite(normalizeEmail),
  email_verified: z.literal(true),
  name: z.string().optional(),
  given_name: z.string().optional(),
});
type Claims = z.infer<typeof verifiedClaims>;

const invalidToken = (): Refusal =>
  new Refusal('google_token_invalid', 'Google did not confirm this sign-in.');

/** Keys that cannot be fetched say nothing about the token, so that is a failure to try again. */
function googleKeys(url: string): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      const isTokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? error : new Refusal('unavailable', "Google's keys cannot be fetched.");
    });
}

async function readClaims(
  settings: Settings,
  keys: JWTVerifyGetKey,
  idToken: string,
): Promise<Claims> {
  try {
    const { payload } = await jwtVerify(idToken, keys, {
      algorithms: ['RS256'],
      // Google names itself both with and without the scheme.
      issuer: [settings.GOOGLE_ISSUER, new URL(settings.GOOGLE_ISSUER).host],
      audience: settings.GOOGLE_CLIENT_IDS.map(({ id }) => id),
      requiredClaims: ['exp'],
    });
    return verifiedClaims.parse(payload);
  } catch (error) {
    throw error instanceof Refusal ? error : invalidToken();
  }
}

function displayNameOf({ name = '', given_name = '' }: Claims): string {
  const usable = [name, given_name]
    .map((text) => storableText(text).trim())
    .find((text) => !text.includes('@') && !requiredTextProblem(text, limits.displayNameLength));
  return usable ?? NAMELESS;
}

/** Anyone can sign up with any address, so Google joins only an account that has proved its own. */
async function existingAccount(trx: Db, { sub, email }: Claims): Promise<UserRow> {
  const user = (await findUser(trx, { googleSubject: sub })) ?? (await findUser(trx, { email }));
  if (!user?.emailProved) {
    throw new Refusal(
      'email_has_password',
      'This address has a password account. Sign in with the password, or reset it by mail first.',
    );
  }
  if (user.googleSubject !== null && user.googleSubject !== sub) {
    throw new Refusal('email_taken', 'This address belongs with another Google account.');
  }
  return updateUser(trx, user.id, { googleSubject: sub });
}

export function googleSignIn({
  db,
  settings,
  now,
}: Services): (idToken: string) => Promise<SignedIn> {
  const keys = googleKeys(settings.GOOGLE_KEYS_URL);
  return async (idToken) => {
    if (settings.GOOGLE_CLIENT_IDS.length === 0) {
      throw new Refusal('google_not_configured', 'This server has not set up Google sign-in.');
    }
    const claims = await readClaims(settings, keys, idToken);
    return db.transaction().execute(async (trx) => {
      const created = await insertUser(trx, {
        email: claims.email,
        emailProved: 1,
        passwordHash: null,
        googleSubject: claims.sub,
        displayName: displayNameOf(claims),
        createdAt: now(),
      });
      const user = created ?? (await existingAccount(trx, claims));
      return startSession(trx, user, now(), created !== undefined);
    });
  };
}
