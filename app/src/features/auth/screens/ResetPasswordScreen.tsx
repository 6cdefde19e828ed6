import { emailProblem, passwordProblem, toAsciiDigits } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Header } from '@/components/Header';
import { Headline } from '@/components/Headline';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useLanguage } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes';

import { authApi } from '../api/auth-api';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordField';
import { useSubmit } from '../hooks/useSubmit';
import { beginSession, useSession } from '../store/session';

interface StepProps {
  email: string;
  onLeave: () => void;
}

function AskForCode({ email, onLeave }: StepProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useSubmit({ email: emailProblem(email) }, () =>
    authApi.mailResetCode(email, language).then(onLeave),
  );
  return (
    <>
      <Text tone="secondary">{t('auth.resetIntro')}</Text>
      <EmailField error={form.errorOf('email')} enterKeyHint="send" onSubmitEditing={form.submit} />
      <ErrorText>{form.failure}</ErrorText>
      <Button
        label={t('auth.sendCode')}
        onPress={form.submit}
        busy={form.busy}
        testID="send-code"
      />
    </>
  );
}

function ChoosePassword({ email, onLeave }: StepProps): ReactElement {
  const { t } = useTranslation();
  const [typedCode, setTypedCode] = useState('');
  const [password, setPassword] = useState('');
  const code = toAsciiDigits(typedCode).replace(/\D/g, '');
  const form = useSubmit(
    { code: code ? null : 'text_empty', password: passwordProblem(password) },
    () => authApi.resetPassword({ email, code, password }).then(beginSession),
  );
  return (
    <>
      <Text tone="secondary">{t('auth.codeSent', { email: email.trim() })}</Text>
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
      <ErrorText>{form.failure}</ErrorText>
      <Button
        label={t('auth.setPassword')}
        onPress={form.submit}
        busy={form.busy}
        testID="set-password"
      />
      <Button label={t('auth.noCode')} kind="quiet" compact onPress={onLeave} />
    </>
  );
}

export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.typedEmail);
  const [isSent, setSent] = useState(false);
  const Step = isSent ? ChoosePassword : AskForCode;
  return (
    <Screen dark scroll header={<Header onBack={() => navigation.popTo('Welcome')} />}>
      <Headline lead={t('auth.resetLead')} accent={t('auth.resetAccent')} />
      <Step email={email} onLeave={() => setSent(!isSent)} />
    </Screen>
  );
}
