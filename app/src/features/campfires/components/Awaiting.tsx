import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { color, space } from '@/lib/tokens';

import { refreshCampfires } from '../api/queries';
import { useProblemText } from '../hooks/useProblemText';

/** Stands in for data that this device has never had: loading, or why it failed. */
export function Awaiting({ error }: { error: Error | null }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  if (!error)
    return (
      <ActivityIndicator
        color={color.ink}
        aria-label={t('common.loading')}
        style={{ flexGrow: 1, padding: space.xl }}
      />
    );
  return (
    <EmptyState icon="cloud-offline-outline" title={problemText(error)}>
      <Button compact label={t('common.retry')} onPress={() => void refreshCampfires()} />
    </EmptyState>
  );
}
