import { z } from 'zod';

import { emailProblem, normalizeEmail, passwordProblem } from '../credentials';
import { limits } from '../limits';
import { storableText } from '../text/storable';
import { languages } from '../vocabulary';
import { checkedBy, id, instant, requiredText } from './fields';

const email = checkedBy(emailProblem).overwrite(normalizeEmail);
const newPassword = checkedBy(passwordProblem);
const displayName = requiredText(limits.displayNameLength);

export const user = z.object({
  id,
  authId: z.string(),
  email: z.string(),
  displayName: z.string(),
  aiConsent: z.boolean(),
  aiConsentAt: instant.nullable(),
  createdAt: instant,
  deletionState: z.enum(['active', 'deleting']),
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ token: z.string(), user, isNewUser: z.boolean() });
export type SignedIn = z.infer<typeof signedIn>;

export const signUpBody = z.object({ email, password: newPassword, displayName });
export type SignUpBody = z.input<typeof signUpBody>;

/** Loose on purpose: whatever is wrong with these, the answer is the one generic 401. */
export const signInBody = z.object({
  email: z.string().overwrite(storableText).overwrite(normalizeEmail),
  password: z.string().overwrite(storableText),
});
export type SignInBody = z.input<typeof signInBody>;

export const googleSignInBody = z.object({ idToken: z.string() });

/** `GET /auth/options`. A platform without a client id cannot offer Google. */
export const authOptions = z.object({
  googleClientIds: z.object({ web: z.string(), ios: z.string(), android: z.string() }).partial(),
});
export type AuthOptions = z.infer<typeof authOptions>;

export const forgotPasswordBody = z.object({ email, language: z.enum(languages).optional() });

/** `POST /auth/reset` answers like a sign-in. The code is the digits from the mail. */
export const resetPasswordBody = z.object({
  email,
  code: z.string().max(64),
  password: newPassword,
});

export const profileEdit = z.object({ displayName, aiConsent: z.boolean() }).partial();
export type ProfileEdit = z.input<typeof profileEdit>;
