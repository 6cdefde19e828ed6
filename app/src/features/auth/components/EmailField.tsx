import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/TextField';

import { useSession } from '../store/session';

export function EmailField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      value={useSession((session) => session.typedEmail)}
      onChangeText={(typedEmail) => useSession.setState({ typedEmail })}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      testID="email-input"
      {...props}
    />
  );
}
