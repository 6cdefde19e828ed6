/** A phone gets a code from Google, and trades it for the ID token. */

import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { askGoogle, googleEndpoints, googleRequest } from './google-prompt';

/** Null when the person backs out. */
export async function googleIdToken(clientId: string): Promise<string | null> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({ ...googleRequest, clientId, redirectUri });
  const code = await askGoogle(request, 'code');
  if (code === null) return null;
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier ?? '' } },
    googleEndpoints,
  );
  if (!idToken) throw new Error('Google sent no ID token');
  return idToken;
}
