import type { Campfire } from '@family/core/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPage } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';

import { useCampfire } from '../hooks/useCampfire';
import { Awaiting } from './Awaiting';
import { UnsentDrafts } from './UnsentDrafts';

interface Props {
  campfireId: string;
  /** Replaces the campfire's own in the header. */
  title?: string;
  actions?: ReactNode;
  scroll?: boolean;
  children: (campfire: Campfire) => ReactNode;
}

/** A screen about one campfire, which may still be loading or be gone. */
export function CampfireFrame({
  campfireId,
  title,
  actions,
  scroll,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: campfire, error, isFetching } = useCampfire(campfireId);
  const absence =
    campfire === null && !isFetching ? (
      <EmptyPage icon="lock-closed-outline" title={t('campfires.gone')} testID="campfire-gone">
        <UnsentDrafts campfireId={campfireId} />
      </EmptyPage>
    ) : (
      <Awaiting error={error} />
    );
  return (
    <Screen
      scroll={scroll}
      header={
        <Header
          title={title ?? campfire?.title}
          onBack={navigation.goBack}
          right={campfire && actions}
        />
      }
    >
      {campfire ? children(campfire) : absence}
    </Screen>
  );
}
