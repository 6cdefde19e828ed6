import { limits, requiredTextProblem } from '@family/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { NameField, useProfileEdit } from '@/features/auth';
import { useErrorText } from '@/lib/error-text';

interface Props {
  current: string;
  visible: boolean;
  onClose: () => void;
}

export function NameSheet({ current, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [typed, setTyped] = useState<string | null>(null);
  const edit = useProfileEdit();
  const displayName = typed ?? current;
  const fieldProblem = requiredTextProblem(displayName.trim(), limits.displayNameLength);
  const problem = fieldProblem ?? edit.error;

  function save(): void {
    if (fieldProblem) return;
    edit.mutate(
      { displayName },
      {
        onSuccess() {
          setTyped(null);
          onClose();
        },
      },
    );
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('settings.changeName')}>
      <NameField
        value={displayName}
        onChangeText={setTyped}
        error={problem && errorText(problem)}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button label={t('common.save')} onPress={save} busy={edit.isPending} testID="save-name" />
    </Sheet>
  );
}
