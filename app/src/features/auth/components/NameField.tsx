import { limits, requiredTextProblem, type ErrorCode } from '@family/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/TextField';

export function nameProblem(name: string): ErrorCode | null {
  return requiredTextProblem(name.trim(), limits.displayNameLength);
}

export function NameField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.name')}
      hint={t('auth.nameHint', { most: limits.displayNameLength })}
      autoComplete="name"
      autoCapitalize="words"
      testID="name-input"
      {...props}
    />
  );
}
