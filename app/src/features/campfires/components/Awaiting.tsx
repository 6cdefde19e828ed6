import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';

import { refreshCampfires } from '../api/queries';
import { useProblemText } from '../hooks/useProblemText';

/** Stands in for data that this device has never had: loading, or why it failed. */
export function Awaiting({ error }: { error: Error | null }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  if (!error) return <Loading />;
  return (
    <EmptyState icon="cloud-offline-outline" title={problemText(error)}>
      <Button compact label={t('common.retry')} onPress={() => void refreshCampfires()} />
    </EmptyState>
  );
}
