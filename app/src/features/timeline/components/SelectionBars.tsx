/** What stands above and below a grid while photos are being selected. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Pinned } from '@/components/Pinned';
import { Text } from '@/components/Text';
import type { LibraryPhoto } from '@/features/library';
import { color, size, space } from '@/lib/tokens';

import { deleteAfterAsking } from '../delete-photos';
import type { Selection } from '../hooks/useSelection';

interface HeaderProps {
  selection: Selection;
  photos: readonly LibraryPhoto[];
}

export function SelectionHeader({ selection, photos }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pinned style={styles.header}>
      <IconButton
        icon="close"
        label={t('timeline.stopSelecting')}
        onPress={selection.stop}
        testID="stop-selecting"
      />
      <Text variant="heading" aria-live="polite" style={styles.fill} testID="selected-count">
        {t('timeline.selected', { total: selection.ids.size })}
      </Text>
      <Button
        compact
        kind="quiet"
        label={t('timeline.selectAll')}
        disabled={selection.ids.size === photos.length}
        onPress={() => selection.toggle(photos)}
        testID="select-all"
      />
    </Pinned>
  );
}

interface ActionsProps {
  selection: Selection;
  onSetDate: (photoIds: string[]) => void;
}

export function SelectionActions({ selection, onSetDate }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const isEmpty = selection.ids.size === 0;

  async function deleteSelected(): Promise<void> {
    if (await deleteAfterAsking([...selection.ids])) selection.stop();
  }

  return (
    <Pinned style={styles.footer}>
      <Text variant="caption" tone="secondary" centered>
        {t('timeline.selectHint')}
      </Text>
      <View style={styles.actions}>
        <Button
          kind="secondary"
          label={t('common.delete')}
          disabled={isEmpty}
          onPress={() => void deleteSelected()}
          testID="delete-selected"
        />
        <Button
          label={t('dating.setDate')}
          disabled={isEmpty}
          onPress={() => onSetDate([...selection.ids])}
          style={styles.fill}
          testID="set-date"
        />
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fill: { flex: 1 },
  footer: {
    padding: space.md,
    paddingTop: space.sm,
    gap: space.sm,
    borderTopWidth: size.hairline,
    borderTopColor: color.hairline,
  },
  actions: {
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.sm,
  },
});
