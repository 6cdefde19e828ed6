import { emailProblem, passwordProblem, toAsciiDigits } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { ScreenProps } from '@/lib/routes';

import { authApi } from '../api/auth-api';
import { EmailField } from '../components/EmailField';
import { FormPage } from '../components/FormPage';
import { PasswordField } from '../components/PasswordField';
import { SubmitButton } from '../components/SubmitButton';
import { useSubmit } from '../hooks/useSubmit';
import { beginSession, useSession } from '../store/session';

export function NewPasswordScreen({ navigation }: ScreenProps<'NewPassword'>): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.typedEmail);
  const [typedCode, setTypedCode] = useState('');
  const [password, setPassword] = useState('');
  const code = toAsciiDigits(typedCode).replace(/\D/g, '');
  const form = useSubmit(
    {
      email: emailProblem(email),
      code: code ? null : 'text_empty',
      password: passwordProblem(password),
    },
    () => authApi.resetPassword({ email, code, password }).then(beginSession),
  );
  const askAgain = (): void => navigation.popTo('ResetPassword');
  return (
    <FormPage lead={t('auth.resetLead')} accent={t('auth.resetAccent')} onBack={askAgain}>
      <Text tone="secondary">{t('auth.codeSent')}</Text>
      <EmailField error={form.errorOf('email')} />
      <TextField
        label={t('auth.code')}
        value={typedCode}
        onChangeText={setTypedCode}
        error={form.errorOf('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        testID="code-input"
      />
      <PasswordField
        isNew
        label={t('auth.newPassword')}
        value={password}
        onChangeText={setPassword}
        error={form.errorOf('password')}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('auth.setPassword')} testID="set-password" />
      <Button label={t('auth.noCode')} kind="quiet" compact onPress={askAgain} />
    </FormPage>
  );
}
