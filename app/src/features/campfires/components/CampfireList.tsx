import type { Campfire } from '@family/core/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { useFormat } from '@/lib/format';
import { size, space } from '@/lib/tokens';

import { listQuery, putCampfire } from '../api/queries';
import { useRefresh } from '../hooks/useRefresh';
import { Awaiting } from './Awaiting';
import { ChoiceCard } from './ChoiceCard';
import { JoinForm } from './JoinForm';
import { LightForm } from './LightForm';
import { StaleNote } from './StaleNote';
import { subjectIcons } from './subject-icons';

interface Props {
  heading: ReactNode;
  onlyLit?: boolean;
  onOpen: (campfireId: string) => void;
}

export function CampfireList({ heading, onlyLit, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  const { data, error } = useQuery(listQuery);
  const refresh = useRefresh();
  const [step, setStep] = useState<'start' | 'light' | 'join' | null>(null);

  function enter(campfire: Campfire): void {
    putCampfire(campfire);
    setStep(null);
    onOpen(campfire.id);
  }

  const summaryOf = ({ state, memberCount, lastEntryAt }: Campfire): string =>
    [
      state === 'closed' && t('campfires.closed'),
      t('campfires.members', { count: memberCount }),
      lastEntryAt ? format.instant(lastEntryAt) : t('campfires.noEntries'),
    ]
      .filter(Boolean)
      .join(' · ');

  const empty = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('campfires.emptyTitle')}
      body={t('campfires.emptyBody')}
    >
      <Button label={t('campfires.light')} onPress={() => setStep('light')} />
      <Button kind="secondary" label={t('campfires.join')} onPress={() => setStep('join')} />
    </EmptyState>
  );

  return (
    <View style={styles.column}>
      <View style={styles.top}>
        <View style={styles.heading}>{heading}</View>
        <IconButton
          icon="refresh-outline"
          label={t('campfires.refresh')}
          onPress={refresh.onRefresh}
          disabled={refresh.refreshing}
        />
        <IconButton
          outlined
          icon="add"
          label={t('campfires.start')}
          onPress={() => setStep('start')}
          testID="start-campfire"
        />
      </View>
      <StaleNote error={data ? error : null} />
      <FlatList
        {...refresh}
        data={data?.campfires.filter(({ state }) => !onlyLit || state === 'lit')}
        renderItem={({ item }) => (
          <ChoiceCard
            icon={subjectIcons[item.subjectType]}
            title={item.title}
            hint={summaryOf(item)}
            onPress={() => onOpen(item.id)}
            testID="campfire"
          />
        )}
        ListEmptyComponent={data ? empty : <Awaiting error={error} />}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + space.lg }]}
      />
      <Sheet
        visible={step !== null}
        title={t(`campfires.${step ?? 'start'}`)}
        onClose={() => setStep(null)}
      >
        {step === 'start' && (
          <>
            <ChoiceCard
              icon="chatbubbles-outline"
              title={t('campfires.light')}
              hint={t('campfires.lightHint')}
              onPress={() => setStep('light')}
            />
            <ChoiceCard
              icon="key-outline"
              title={t('campfires.join')}
              hint={t('campfires.joinHint')}
              onPress={() => setStep('join')}
            />
          </>
        )}
        {step === 'light' && <LightForm onLit={enter} />}
        {step === 'join' && <JoinForm onJoined={enter} />}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.reading, alignSelf: 'center' },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
  },
  heading: { flex: 1 },
  list: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.gutter },
});
