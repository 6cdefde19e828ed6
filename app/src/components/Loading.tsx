import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/lib/tokens';

import { usePalette } from './surface';

/** A spinner in the middle of the room that the awaited content will take. */
export function Loading({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={usePalette().primary}
      aria-label={label ?? t('common.loading')}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: space.xl } });
