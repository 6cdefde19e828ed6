/** The part of Google sign-in that phones and browsers share. */

import { Prompt, type AuthRequest } from 'expo-auth-session';

export const googleEndpoints = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export const googleRequest = {
  scopes: ['openid', 'email', 'profile'],
  prompt: Prompt.SelectAccount,
};

export async function askGoogle(
  request: AuthRequest,
  wanted: 'code' | 'id_token',
): Promise<string | null> {
  const result = await request.promptAsync(googleEndpoints);
  if (!('params' in result) || result.params.error === 'access_denied') return null;
  const answer = result.params[wanted];
  if (result.type === 'error' || !answer) throw new Error('Google refused the sign-in');
  return answer;
}
