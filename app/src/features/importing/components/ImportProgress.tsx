/** Floats over the foot of the grid: the disc while photos travel or have failed, and the drop target. */

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { color, size, space } from '@/lib/tokens';
import { watchDrops } from '@/platform/picker';

import { useImportStatus } from '../hooks/useImportStatus';
import { useMinutesLeft } from '../hooks/useMinutesLeft';
import { useStayAwake } from '../hooks/useStayAwake';
import { importPicked } from '../imports';
import { ProgressDisc } from './ProgressDisc';
import { ProgressSheet } from './ProgressSheet';

export function ImportProgress(): ReactElement {
  const { t } = useTranslation();
  const status = useImportStatus();
  const minutesLeft = useMinutesLeft(status);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [isDropOver, setDropOver] = useState(false);
  const { waiting, failed, hold } = status;
  const hasDisc = waiting.length + failed.length > 0;
  if (isSheetOpen && !hasDisc) setSheetOpen(false);

  useEffect(() => watchDrops((picked) => void importPicked(picked), setDropOver), []);
  // A long wait for a connection must not drain the battery once every photo is shrunk.
  const isMoving = hold === null || hold === 'retrying';
  useStayAwake(hold !== 'paused' && waiting.some(({ staged }) => isMoving || !staged));

  return (
    <>
      <View style={[styles.corner, hasDisc && styles.taken]}>
        {hasDisc && <ProgressDisc status={status} onPress={() => setSheetOpen(true)} />}
      </View>
      {isSheetOpen && (
        <ProgressSheet
          status={status}
          minutesLeft={minutesLeft}
          onClose={() => setSheetOpen(false)}
        />
      )}
      {isDropOver && (
        <View style={[StyleSheet.absoluteFill, styles.drop]}>
          <EmptyState icon="download-outline" title={t('importing.dropHere')} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
  taken: { minWidth: size.button + space.sm },
  drop: { backgroundColor: color.page, opacity: 0.94, pointerEvents: 'none' },
});
