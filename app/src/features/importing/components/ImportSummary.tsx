import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Pinned } from '@/components/Pinned';
import { Text } from '@/components/Text';
import { doubtDates, useLibrary } from '@/features/library';
import { color, size, space } from '@/lib/tokens';

import { clearSummary } from '../imports';
import { prefer, useImport } from '../store/import-state';

interface Props {
  onSetOneDate: (photoIds: string[]) => void;
  onShowUndated: () => void;
}

function Summary({ onSetOneDate, onShowUndated }: Props): ReactElement {
  const { t } = useTranslation();
  const { receipts, byId, uploads } = useLibrary();
  const { skippedCount, knowsAboutOriginals } = useImport();
  const addedIds = receipts.flatMap(({ outcome, photoId }) => (outcome === 'added' ? photoId : []));
  const added = addedIds.flatMap((id) => byId.get(id) ?? []);
  const undatedIds = added.flatMap(({ id, needsDate }) => (needsDate ? id : []));
  const trustsAnyFile = added.some(({ needsDate, takenAt }) => !needsDate && !takenAt);
  const counts = [
    ['added', addedIds.length],
    ['alreadyHere', receipts.length - addedIds.length],
    // Once an import has ended, only its failures are left in line.
    ['failed', uploads.length],
    ['needDate', undatedIds.length],
    ['skipped', skippedCount],
  ] as const;
  const line = counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`importing.summary.${key}`, { count }))
    .join(', ');

  function dismiss(): void {
    if (added.length > 0) prefer({ knowsAboutOriginals: true });
    void clearSummary();
  }

  return (
    <Pinned style={styles.strip} testID="import-summary">
      <ScrollView>
        <View style={styles.top}>
          <View style={styles.words}>
            <Text variant="smallStrong" role="status">
              {line}
            </Text>
            {!knowsAboutOriginals && added.length > 0 && (
              <Text variant="caption" tone="secondary">
                {t('importing.summary.originals')}
              </Text>
            )}
          </View>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={dismiss}
            testID="close-summary"
          />
        </View>
        {(trustsAnyFile || undatedIds.length > 0) && (
          <View style={styles.actions}>
            {trustsAnyFile && (
              <Chip
                label={t('importing.summary.oldPrints')}
                onPress={() => void doubtDates(addedIds)}
              />
            )}
            {undatedIds.length > 0 && (
              <Chip label={t('importing.summary.showUndated')} onPress={onShowUndated} />
            )}
            {undatedIds.length > 1 && (
              <Chip
                label={t('importing.summary.setOneDate')}
                onPress={() => onSetOneDate(undatedIds)}
                testID="set-one-date"
              />
            )}
          </View>
        )}
      </ScrollView>
    </Pinned>
  );
}

/** Takes its own room under the grid once an import has ended, so it covers no tile. */
export function ImportSummary(props: Props): ReactElement | null {
  const hasEnded = useLibrary(({ uploads }) => uploads.every(({ parked }) => parked));
  const hasReceipts = useLibrary(({ receipts }) => receipts.length > 0);
  const hasSkipped = useImport(({ skippedCount }) => skippedCount > 0);
  return hasEnded && (hasReceipts || hasSkipped) ? <Summary {...props} /> : null;
}

const styles = StyleSheet.create({
  strip: { maxHeight: '45%', borderTopWidth: size.hairline, borderTopColor: color.hairline },
  top: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  words: { flex: 1, paddingVertical: space.md, gap: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    gap: space.sm,
  },
});
