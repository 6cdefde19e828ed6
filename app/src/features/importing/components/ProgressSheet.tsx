import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { discardUploads, useLibrary } from '@/features/library';
import { color, size, space } from '@/lib/tokens';

import type { ImportStatus } from '../hooks/useImportStatus';
import { prefer, setPaused, useImport } from '../store/import-state';
import { FailedUploads } from './FailedUploads';
import { Ring } from './Ring';

interface Props {
  status: ImportStatus;
  minutesLeft: number | null;
  onClose: () => void;
}

function UnderWay({ status, minutesLeft }: Omit<Props, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const { isPaused, wifiOnly } = useImport();
  const storageFailed = useLibrary((state) => state.storageFailed);
  const { doneCount, total, hold } = status;

  function outlook(): string {
    if (hold) return t(`importing.hold.${hold}`);
    if (minutesLeft === null) return t('importing.progress.keepOpen');
    if (minutesLeft === 0) return t('importing.progress.almostDone');
    return t('importing.progress.minutesLeft', { count: minutesLeft });
  }

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: t('importing.cancel.title'),
      body: t('importing.cancel.body'),
      action: t('importing.cancel.action'),
      cancel: t('importing.cancel.keepGoing'),
      danger: true,
    });
    if (!isSure) return;
    const waiting = useLibrary.getState().uploads.filter(({ parked }) => !parked);
    await discardUploads(waiting.map(({ photoId }) => photoId));
    setPaused(false);
  }

  return (
    <>
      <View style={styles.figures}>
        <Ring
          progress={doneCount / total}
          diameter={140}
          stroke={8}
          tint={color.ink}
          track={color.disabled}
        >
          <Text variant="headline" maxFontSizeMultiplier={1.3}>
            {t('importing.progress.percent', { percent: Math.floor((100 * doneCount) / total) })}
          </Text>
        </Ring>
        <Text variant="heading" centered>
          {t('importing.progress.done', { done: doneCount, total })}
        </Text>
        <Text variant="small" tone={hold === 'serverFull' ? 'danger' : 'secondary'} centered>
          {outlook()}
        </Text>
        {storageFailed && (
          <Text variant="small" tone="danger" centered>
            {t('importing.failure.device_full')}
          </Text>
        )}
      </View>
      <Touchable
        role="checkbox"
        aria-checked={wifiOnly}
        aria-label={t('importing.wifiOnly')}
        onPress={() => prefer({ wifiOnly: !wifiOnly })}
        style={styles.choice}
      >
        <Icon name="wifi" />
        <Text style={styles.grow}>{t('importing.wifiOnly')}</Text>
        <Icon name={wifiOnly ? 'checkbox' : 'square-outline'} size={26} />
      </Touchable>
      <Button
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'importing.resume' : 'importing.pause')}
        onPress={() => setPaused(!isPaused)}
        testID="pause-import"
      />
      <Button
        compact
        kind="quiet"
        label={t('importing.cancel.open')}
        onPress={() => void cancel()}
      />
    </>
  );
}

export function ProgressSheet({ onClose, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { waiting, failed } = props.status;
  return (
    <Sheet visible onClose={onClose} title={t('importing.progress.title')} testID="import-sheet">
      {waiting.length > 0 && <UnderWay {...props} />}
      {failed.length > 0 && <FailedUploads failed={failed} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'center', gap: space.sm },
  choice: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderTopWidth: size.hairline,
    borderBottomWidth: size.hairline,
    borderColor: color.hairline,
  },
  grow: { flex: 1 },
});
