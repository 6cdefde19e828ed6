import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyPage } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { refreshLibrary, useLibrary } from '@/features/library';
import { useErrorText } from '@/lib/error-text';

/** Says why the grid has nothing to show. "No photos yet" is said only when it is known. */
export function NoPhotos({ top }: { top: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { status, hasSynced, refreshFailure, isRefreshing } = useLibrary();

  if (status === 'unreadable' || status === 'too_new') {
    const body = t(`timeline.${status}`);
    return (
      <EmptyPage top={top} icon="alert-circle-outline" title={t('timeline.failed')} body={body} />
    );
  }
  if (status === 'open' && hasSynced) {
    const body = t('timeline.emptyHint');
    return (
      <EmptyPage
        top={top}
        testID="no-photos"
        icon="images-outline"
        title={t('timeline.empty')}
        body={body}
      />
    );
  }
  if (!refreshFailure) return <Loading label={t('timeline.loading')} />;
  return (
    <EmptyPage
      top={top}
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
    </EmptyPage>
  );
}
