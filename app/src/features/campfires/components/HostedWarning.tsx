import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';

import { stakeQuery } from '../api/queries';

/** What other people lose if this account is deleted. */
export function HostedWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useQuery(stakeQuery);
  if (!data?.hostedCount) return null;
  return (
    <Text variant="strong" tone="danger" role="status">
      {t('campfires.hosted', { count: data.hostedCount })}{' '}
      {data.othersEntryCount > 0 && t('campfires.othersEntries', { count: data.othersEntryCount })}
    </Text>
  );
}
