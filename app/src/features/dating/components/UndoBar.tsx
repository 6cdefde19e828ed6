import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Pinned } from '@/components/Pinned';
import { Surface } from '@/components/surface';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { color, space } from '@/lib/tokens';

import type { UndoableDating } from '../hooks/useUndoableDating';

/** Stays until dismissed: a wrong date on hundreds of photos takes a while to notice. */
export function UndoBar({ dating }: { dating: UndoableDating }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { last, undo, forget } = dating;
  if (!last) return null;
  return (
    <Surface dark>
      <Pinned style={styles.bar}>
        <Text variant="small" role="status" aria-live="polite" style={styles.words}>
          {t('dating.dated', { count: last.earlier.length, date: format.date(last.date) })}
        </Text>
        <Button compact kind="quiet" label={t('dating.undo')} onPress={undo} testID="undo-dates" />
        <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={forget} />
      </Pinned>
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.gutter,
    backgroundColor: color.darkSurface,
  },
  words: { flex: 1 },
});
