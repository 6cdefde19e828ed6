import { setTimeout as delay } from 'node:timers/promises';

import * as contract from '@family/core/contract';
import type { FastifyReply } from 'fastify';

import type { Api } from '../../http/api';
import type { Services } from '../../infra/services';
import { googleSignIn } from './google';
import { originOf, rememberDevice } from './origins';
import { mailResetCode, resetPassword } from './password-reset';
import { signIn, signUp } from './passwords';
import { endSession } from './sessions';
import { activeUser, asUser, editProfile } from './users';

/** A ceiling on hashing work for each address, with room for a whole mobile network behind one. */
const config = { isPublic: true, rateLimit: { max: 1200, timeWindow: 60_000 } };

/** Asking for a code always takes this long, whether or not there is a letter to send. */
const FORGOT_ANSWER_MS = 300;

export function accountRoutes(api: Api, services: Services): void {
  const { db, settings } = services;
  const response = { 200: contract.signedIn };

  async function admit(
    reply: FastifyReply,
    signingIn: Promise<contract.SignedIn>,
  ): Promise<contract.SignedIn> {
    const signedIn = await signingIn;
    await rememberDevice(db, reply, signedIn.user.id);
    return signedIn;
  }

  api.get('/auth/options', { config, schema: { response: { 200: contract.authOptions } } }, () => ({
    googleClientIds: Object.fromEntries(
      // The first id of a platform is offered; later ones are only accepted.
      settings.GOOGLE_CLIENT_IDS.toReversed().map(({ platform, id }) => [platform, id]),
    ),
  }));

  api.post(
    '/auth/signup',
    { config, schema: { body: contract.signUpBody, response } },
    ({ body }, reply) => admit(reply, signUp(services, body)),
  );

  api.post(
    '/auth/login',
    { config, schema: { body: contract.signInBody, response } },
    async (request, reply) =>
      admit(reply, signIn(services, request.body, await originOf(db, request, request.body.email))),
  );

  const signInWithGoogle = googleSignIn(services);
  api.post(
    '/auth/google',
    { config, schema: { body: contract.googleSignInBody, response } },
    ({ body }, reply) => admit(reply, signInWithGoogle(body.idToken)),
  );

  api.post(
    '/auth/forgot',
    { config, schema: { body: contract.forgotPasswordBody } },
    async ({ body, log }, reply) => {
      mailResetCode(services, body.email, body.language ?? 'en').catch((err: unknown) =>
        log.error({ err }, 'A reset code could not be mailed.'),
      );
      await delay(FORGOT_ANSWER_MS);
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/reset',
    { config, schema: { body: contract.resetPasswordBody, response } },
    async (request, reply) =>
      admit(
        reply,
        resetPassword(services, request.body, await originOf(db, request, request.body.email)),
      ),
  );

  api.post('/auth/logout', async ({ caller }, reply) => {
    await endSession(db, caller);
    return reply.code(204).send();
  });

  api.get('/me', { schema: { response: { 200: contract.user } } }, async ({ caller }) =>
    asUser(await activeUser(db, caller.userId)),
  );

  api.patch(
    '/me',
    { schema: { body: contract.profileEdit, response: { 200: contract.user } } },
    ({ caller, body }) => editProfile(services, caller.userId, body),
  );
}
