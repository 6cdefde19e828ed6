import { emailProblem } from '@family/core';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { authApi } from '../api/auth-api';
import { useSubmit } from '../hooks/useSubmit';
import { beginSession, useSession } from '../store/session';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { SubmitButton } from './SubmitButton';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.typedEmail);
  const [password, setPassword] = useState('');
  const passwordInput = useRef<ComponentRef<typeof TextInput>>(null);
  const form = useSubmit(
    { email: emailProblem(email), password: password ? null : 'text_empty' },
    () => authApi.signIn({ email, password }).then(beginSession),
  );
  return (
    <>
      <EmailField
        error={form.errorOf('email')}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        ref={passwordInput}
        value={password}
        onChangeText={setPassword}
        error={form.errorOf('password')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('auth.signIn')} testID="sign-in" />
    </>
  );
}
