import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { NameField, nameProblem, useProfileEdit, useSubmit } from '@/features/auth';

interface Props {
  current: string;
  onClose: () => void;
}

export function NameSheet({ current, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [displayName, setDisplayName] = useState(current);
  const edit = useProfileEdit();
  const form = useSubmit({ name: nameProblem(displayName) }, () =>
    edit.mutateAsync({ displayName }).then(onClose),
  );
  return (
    <Sheet visible onClose={onClose} title={t('settings.changeName')}>
      <NameField
        value={displayName}
        onChangeText={setDisplayName}
        error={form.errorOf('name') ?? form.failure}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Button label={t('common.save')} onPress={form.submit} busy={form.busy} testID="save-name" />
    </Sheet>
  );
}
