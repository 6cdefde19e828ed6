import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyPage } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';

interface Props {
  isLoaded: boolean;
  hasFailed?: boolean;
  onRetry: () => void;
}

/** Stands in for a list of the phone's albums or photos that is loading, empty or unreadable. */
export function AlbumsAbsent({ isLoaded, hasFailed, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  if (!isLoaded && !hasFailed) return <Loading />;
  return (
    <EmptyPage
      icon="images-outline"
      title={t(hasFailed ? 'importing.albums.unreadable' : 'importing.albums.empty')}
    >
      <Button compact kind="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyPage>
  );
}
