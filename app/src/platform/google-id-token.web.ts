/** A browser gets the ID token straight from Google, in a pop-up that returns to the app's page. */

import { AuthRequest, ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { newId } from '@/lib/ids';

import { askGoogle, googleRequest } from './google-prompt';

// In the pop-up, this hands Google's answer to the page that opened it.
maybeCompleteAuthSession();

/** Null when the person backs out. */
export function googleIdToken(clientId: string): Promise<string | null> {
  const request = new AuthRequest({
    ...googleRequest,
    clientId,
    redirectUri: `${location.origin}/app/`,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: newId() },
  });
  return askGoogle(request, 'id_token');
}
