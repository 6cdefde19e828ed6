import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { refreshLibrary, useLibrary } from '@/features/library';
import { useErrorText } from '@/lib/error-text';
import { color } from '@/lib/tokens';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={color.ink}
      aria-label={t('timeline.loading')}
      style={styles.loading}
    />
  );
}

/** Says why the grid has nothing to show. "No photos yet" is said only when it is known. */
export function NoPhotos(): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { status, hasSynced, refreshFailure, isRefreshing } = useLibrary();

  if (status === 'unreadable' || status === 'too_new') {
    const body = t(`timeline.${status}`);
    return <EmptyState icon="alert-circle-outline" title={t('timeline.failed')} body={body} />;
  }
  if (status === 'open' && hasSynced) {
    const body = t('timeline.emptyHint');
    return <EmptyState icon="images-outline" title={t('timeline.empty')} body={body} />;
  }
  if (!refreshFailure) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('timeline.failed')}
      body={errorText(refreshFailure)}
    >
      <Button
        compact
        label={t('common.retry')}
        busy={isRefreshing}
        onPress={() => void refreshLibrary()}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ loading: { flex: 1 } });
