import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { discardDrafts } from '@/features/library';

export function RemoveDraftButton({ draftId }: { draftId: string }): ReactElement {
  const { t } = useTranslation();
  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('stories.removeTitle'),
      body: t('stories.removeBody'),
      action: t('stories.remove'),
      danger: true,
    });
    if (isSure) await discardDrafts([draftId]);
  }
  return <Button label={t('stories.remove')} kind="quiet" compact onPress={() => void remove()} />;
}
