import { emailProblem } from '@family/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useLanguage } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes';

import { authApi } from '../api/auth-api';
import { EmailField } from '../components/EmailField';
import { FormPage } from '../components/FormPage';
import { SubmitButton } from '../components/SubmitButton';
import { useSubmit } from '../hooks/useSubmit';
import { useSession } from '../store/session';

export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const email = useSession((session) => session.typedEmail);
  const enterCode = (): void => navigation.navigate('NewPassword');
  const form = useSubmit({ email: emailProblem(email) }, () =>
    authApi.mailResetCode(email, language).then(enterCode),
  );
  return (
    <FormPage
      lead={t('auth.forgotLead')}
      accent={t('auth.forgotAccent')}
      onBack={() => navigation.popTo('Welcome')}
    >
      <Text tone="secondary">{t('auth.resetIntro')}</Text>
      <EmailField error={form.errorOf('email')} enterKeyHint="send" onSubmitEditing={form.submit} />
      <SubmitButton form={form} label={t('auth.sendCode')} testID="send-code" />
      {/* A phone short of memory closes the app while its owner reads the mail. */}
      <Button
        label={t('auth.haveCode')}
        kind="quiet"
        compact
        onPress={enterCode}
        testID="have-code"
      />
    </FormPage>
  );
}
