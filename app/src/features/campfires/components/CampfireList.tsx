import type { Campfire } from '@family/core/contract';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useFormat } from '@/lib/format';
import { useTextScale } from '@/lib/text-scale';
import { size, space } from '@/lib/tokens';

import { listQuery, putCampfire } from '../api/queries';
import { useRefresh } from '../hooks/useRefresh';
import { Awaiting } from './Awaiting';
import { StaleNote } from './StaleNote';
import { StartSheet, type StartStep } from './StartSheet';
import { subjectIcons } from './subject-icons';

interface Props {
  heading: ReactNode;
  onlyLit?: boolean;
  onOpen: (campfireId: string) => void;
}

const HEADING_WIDTH = 160;

export function CampfireList({ heading, onlyLit, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { bottom } = useSafeAreaInsets();
  const { data, error } = useQuery(listQuery);
  const textScale = useTextScale();
  const refresh = useRefresh();
  const [step, setStep] = useState<StartStep | null>(null);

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
      testID="no-campfires"
    >
      <Button style={styles.action} label={t('campfires.light')} onPress={() => setStep('light')} />
      <Button
        style={styles.action}
        kind="secondary"
        label={t('campfires.join')}
        onPress={() => setStep('join')}
      />
    </EmptyState>
  );

  const top = (
    <>
      <View style={styles.top}>
        <View style={[styles.heading, { flexBasis: HEADING_WIDTH * textScale }]}>{heading}</View>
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
    </>
  );

  return (
    <View style={styles.column}>
      <FlatList
        {...refresh}
        data={data?.campfires.filter(({ state }) => !onlyLit || state === 'lit')}
        renderItem={({ item }) => (
          <Row
            strong
            icon={subjectIcons[item.subjectType]}
            label={item.title}
            detail={summaryOf(item)}
            onPress={() => onOpen(item.id)}
            testID="campfire"
          />
        )}
        ListHeaderComponent={top}
        ListEmptyComponent={data ? empty : <Awaiting error={error} />}
        contentContainerStyle={[styles.list, { paddingBottom: bottom + space.lg }]}
      />
      {step && <StartSheet step={step} onStep={setStep} onEntered={enter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.form, alignSelf: 'center' },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.md,
  },
  heading: { flexGrow: 1, flexShrink: 1 },
  list: { flexGrow: 1, paddingHorizontal: space.gutter },
  action: { alignSelf: 'stretch' },
});
