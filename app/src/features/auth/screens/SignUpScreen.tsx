import { emailProblem, passwordProblem } from '@family/core';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { ScreenProps } from '@/lib/routes';

import { authApi } from '../api/auth-api';
import { EmailField } from '../components/EmailField';
import { FormPage } from '../components/FormPage';
import { NameField, nameProblem } from '../components/NameField';
import { PasswordField } from '../components/PasswordField';
import { SubmitButton } from '../components/SubmitButton';
import { useSubmit } from '../hooks/useSubmit';
import { beginSession, useSession } from '../store/session';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.typedEmail);
  const [displayName, setDisplayName] = useState('');
  const [password, setPassword] = useState('');
  const emailInput = useRef<ComponentRef<typeof TextInput>>(null);
  const passwordInput = useRef<ComponentRef<typeof TextInput>>(null);
  const form = useSubmit(
    {
      name: nameProblem(displayName),
      email: emailProblem(email),
      password: passwordProblem(password),
    },
    () => authApi.signUp({ displayName, email, password }).then(beginSession),
  );
  return (
    <FormPage
      lead={t('auth.signUpLead')}
      accent={t('auth.signUpAccent')}
      onBack={() => navigation.popTo('Welcome')}
    >
      <NameField
        value={displayName}
        onChangeText={setDisplayName}
        error={form.errorOf('name')}
        enterKeyHint="next"
        onSubmitEditing={() => emailInput.current?.focus()}
      />
      <EmailField
        ref={emailInput}
        error={form.errorOf('email')}
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        isNew
        ref={passwordInput}
        value={password}
        onChangeText={setPassword}
        error={form.errorOf('password')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('auth.createAccount')} testID="sign-up" />
    </FormPage>
  );
}
