import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { notify } from '@/components/notify';

export function CopyButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();

  async function copy(): Promise<void> {
    if (await setStringAsync(text)) notify({ kind: 'success', title: t('campfires.copied') });
    else notify({ kind: 'error', title: t('errors.internal') });
  }

  return (
    <Button
      compact
      kind="secondary"
      icon="copy-outline"
      label={t('campfires.copy')}
      onPress={() => void copy()}
    />
  );
}
