import { limits, requiredTextProblem } from '@family/core';
import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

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
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const problem = requiredTextProblem(title?.trim() ?? '', limits.campfireTitleLength);

  function submit(): void {
    setTitle(title ?? '');
    if (title && !problem) change.run(() => send(title));
    // On a small phone the field may have scrolled out of sight.
    else input.current?.focus();
  }

  return (
    <>
      <TextField
        ref={input}
        label={t('campfires.title')}
        hint={t('campfires.titleHint', { most: limits.campfireTitleLength })}
        value={title ?? ''}
        onChangeText={setTitle}
        error={title !== undefined && problem ? errorText(problem) : null}
        enterKeyHint="done"
        onSubmitEditing={children ? undefined : submit}
        testID="campfire-title"
      />
      {children}
      <ErrorText>{change.failure}</ErrorText>
      <Button label={action} onPress={submit} busy={change.busy} testID="save-campfire" />
    </>
  );
}
