import type { Campfire } from '@family/core/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { campfiresApi } from '../api/campfires-api';
import { forgetCampfire, putCampfire } from '../api/queries';
import { useChange } from '../hooks/useChange';
import { discardDraft, draftsIn } from '../store/drafts';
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
  const memberCount = t('campfires.members', { count: campfire.memberCount });
  const canManage = isHost && campfire.state === 'lit';

  function depart(): void {
    onGone();
    forgetCampfire(id);
    draftsIn(id).forEach(discardDraft);
  }

  const sends = {
    regenerate: () => campfiresApi.regenerateCode(id).then(putCampfire),
    close: () => campfiresApi.close(id).then(putCampfire),
    delete: () => campfiresApi.delete(id).then(depart),
    leave: () => campfiresApi.leave(id).then(depart),
  };

  /** A control's props for an action that asks first. */
  function control(action: keyof typeof sends): { label: string; onPress(): void; testID: string } {
    const label = t(`campfires.${action}`);
    const question = {
      title: label,
      body: t(`campfires.${action}Body`),
      action: label,
      danger: action !== 'regenerate',
    };
    return {
      label,
      onPress: () => void (change.busy || change.runIfConfirmed(question, sends[action])),
      testID: `${action}-campfire`,
    };
  }

  async function rename(newTitle: string): Promise<void> {
    putCampfire(await campfiresApi.rename(id, newTitle));
    setRenaming(false);
  }

  return (
    <>
      <View>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="small" tone="secondary">
          {t(`campfires.subjects.${campfire.subjectType}`)}
          {!isHost && ` · ${memberCount}`}
        </Text>
      </View>
      {canManage && inviteCode && (
        <CodeBanner title={title} code={inviteCode}>
          <Button compact kind="secondary" {...control('regenerate')} />
        </CodeBanner>
      )}
      {isHost && (
        <View>
          <Text variant="label" tone="secondary" role="heading">
            {memberCount}
          </Text>
          <Members campfireId={id} />
        </View>
      )}
      <View>
        {canManage && (
          <>
            <Row
              icon="create-outline"
              label={t('campfires.rename')}
              onPress={() => setRenaming(true)}
              testID="rename-campfire"
            />
            <Row icon="lock-closed-outline" {...control('close')} />
          </>
        )}
        {isHost ? (
          <Row icon="trash-outline" tone="danger" {...control('delete')} />
        ) : (
          <Row icon="log-out-outline" tone="danger" {...control('leave')} />
        )}
      </View>
      <Sheet visible={isRenaming} title={t('campfires.rename')} onClose={() => setRenaming(false)}>
        <TitleForm initialTitle={title} action={t('common.save')} send={rename} />
      </Sheet>
    </>
  );
}
