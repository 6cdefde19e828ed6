import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { color } from '@/lib/tokens';

interface Props {
  isLoaded: boolean;
  hasFailed?: boolean;
  onRetry: () => void;
}

/** Stands in for a list of the phone's albums or photos that is loading, empty or unreadable. */
export function AlbumsAbsent({ isLoaded, hasFailed, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  if (!isLoaded && !hasFailed)
    return (
      <ActivityIndicator color={color.ink} aria-label={t('common.loading')} style={styles.fill} />
    );
  return (
    <EmptyState
      icon="images-outline"
      title={t(hasFailed ? 'importing.albums.unreadable' : 'importing.albums.empty')}
    >
      <Button compact kind="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
