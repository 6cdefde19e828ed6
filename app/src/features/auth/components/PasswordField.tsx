import { limits } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { TextField, type TextFieldProps } from '@/components/TextField';

interface Props extends Partial<TextFieldProps> {
  /** Being chosen now, so a password manager should offer to make and save it. */
  isNew?: boolean;
}

export function PasswordField({ isNew, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      hint={isNew ? t('auth.passwordHint', { least: limits.passwordMinLength }) : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      testID="password-input"
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'auth.hidePassword' : 'auth.showPassword')}
          tone="secondary"
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
