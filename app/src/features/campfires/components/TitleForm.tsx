import { limits, requiredTextProblem } from '@family/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { TextField } from '@/components/TextField';
import { useErrorText } from '@/lib/error-text';

import { useChange } from '../hooks/useChange';

interface Props {
  initialTitle?: string;
  action: string;
  send: (title: string) => Promise<unknown>;
  /** Further fields. */
  children?: ReactNode;
}

export function TitleForm({ initialTitle, action, send, children }: Props): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const change = useChange();
  const [title, setTitle] = useState(initialTitle);
  const problem = requiredTextProblem(title?.trim() ?? '', limits.campfireTitleLength);

  function submit(): void {
    setTitle(title ?? '');
    if (title && !problem) change.run(() => send(title));
  }

  return (
    <>
      <TextField
        label={t('campfires.title')}
        value={title ?? ''}
        onChangeText={setTitle}
        error={title !== undefined && problem ? errorText(problem) : null}
        testID="campfire-title"
      />
      {children}
      <ErrorText>{change.failure}</ErrorText>
      <Button label={action} onPress={submit} busy={change.busy} testID="save-campfire" />
    </>
  );
}
