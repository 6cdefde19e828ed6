import type { Campfire } from '@family/core/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { campfiresApi } from '../api/campfires-api';
import { forgetCampfire, putCampfire } from '../api/queries';
import { useChange } from '../hooks/useChange';
import { CodeBanner } from './CodeBanner';
import { Members } from './Members';
import { TitleForm } from './TitleForm';

interface Props {
  campfire: Campfire;
  /** Called once the person has left or deleted it. */
  onGone: () => void;
}

export function Details({ campfire, onGone }: Props): ReactElement {
  const { t } = useTranslation();
  const change = useChange();
  const [isRenaming, setRenaming] = useState(false);
  const { id, title, inviteCode } = campfire;
  const isHost = campfire.role === 'host';
  const canManage = isHost && campfire.state === 'lit';

  function depart(): void {
    onGone();
    forgetCampfire(id);
  }

  const sends = {
    regenerate: () => campfiresApi.regenerateCode(id).then(putCampfire),
    close: () => campfiresApi.close(id).then(putCampfire),
    delete: () => campfiresApi.delete(id).then(depart),
    leave: () => campfiresApi.leave(id).then(depart),
  };

  function button(action: keyof typeof sends): ReactElement {
    const label = t(`campfires.${action}`);
    const question = {
      title: label,
      body: t(`campfires.${action}Body`),
      action: label,
      danger: action !== 'regenerate',
    };
    return (
      <Button
        compact
        kind={action === 'delete' ? 'danger' : 'secondary'}
        label={label}
        disabled={change.busy}
        onPress={() => change.runIfConfirmed(question, sends[action])}
        testID={`${action}-campfire`}
      />
    );
  }

  async function rename(newTitle: string): Promise<void> {
    putCampfire(await campfiresApi.rename(id, newTitle));
    setRenaming(false);
  }

  return (
    <>
      {canManage && inviteCode && (
        <CodeBanner title={title} code={inviteCode}>
          {button('regenerate')}
        </CodeBanner>
      )}
      <Text variant="label" tone="secondary" role="heading">
        {t('campfires.members', { count: campfire.memberCount })}
      </Text>
      {isHost && <Members campfireId={id} />}
      {canManage && (
        <Button
          compact
          kind="secondary"
          label={t('campfires.rename')}
          onPress={() => setRenaming(true)}
        />
      )}
      {canManage && button('close')}
      {button(isHost ? 'delete' : 'leave')}
      <Sheet visible={isRenaming} title={t('campfires.rename')} onClose={() => setRenaming(false)}>
        <TitleForm initialTitle={title} action={t('common.save')} send={rename} />
      </Sheet>
    </>
  );
}
