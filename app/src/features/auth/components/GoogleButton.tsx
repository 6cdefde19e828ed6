import { useMutation, useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { useErrorText } from '@/lib/error-text';
import { googleIdToken } from '@/platform/google-id-token';

import { authApi } from '../api/auth-api';
import { beginSession } from '../store/session';

const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);

export function GoogleButton(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  // Fetched ahead, because a browser opens a pop-up only straight after a tap.
  const options = useQuery({ queryKey: ['auth-options'], queryFn: authApi.options });
  const { mutate, isPending, error, data } = useMutation({
    async mutationFn() {
      const clientId = (options.data ?? (await authApi.options())).googleClientIds[platform];
      if (!clientId) return 'google_not_configured';
      const idToken = await googleIdToken(clientId);
      if (idToken) await beginSession(await authApi.signInWithGoogle(idToken));
      return null;
    },
  });
  const problem = error && !isAxiosError(error) ? 'google_token_invalid' : (error ?? data);
  return (
    <>
      {/* Above the button, which is at the foot of a small phone. */}
      <ErrorText>{problem && errorText(problem)}</ErrorText>
      <Button
        label={t('auth.google')}
        kind="secondary"
        icon="logo-google"
        onPress={() => mutate()}
        busy={isPending}
        testID="google-sign-in"
      />
    </>
  );
}
