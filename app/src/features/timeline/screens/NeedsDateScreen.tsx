import { sectionsOf } from '@family/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyPage } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Loading } from '@/components/Loading';
import { Pinned } from '@/components/Pinned';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { BulkDating } from '@/features/dating';
import { useLibrary } from '@/features/library';
import type { ScreenProps } from '@/lib/routes';
import { size, space } from '@/lib/tokens';

import { PhotoGrid } from '../components/PhotoGrid';
import { SelectionActions, SelectionHeader } from '../components/SelectionBars';
import { useSelection } from '../hooks/useSelection';

export function NeedsDateScreen({ navigation }: ScreenProps<'NeedsDate'>): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const photos = useLibrary((state) => state.photos);
  const isOpening = useLibrary((state) => state.status === 'opening');
  const undated = useMemo(() => photos.filter(({ needsDate }) => needsDate), [photos]);
  const sections = useMemo(() => sectionsOf(undated), [undated]);
  const selection = useSelection(undated);
  const [datingIds, setDatingIds] = useState<readonly string[] | null>(null);
  const runFrom = useCallback(
    (photoId: string) => navigation.navigate('DateRun', { photoId }),
    [navigation],
  );
  const [first] = undated;

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} photos={undated} />
  ) : (
    <Header
      title={first ? t('dating.needsDateCount', { total: undated.length }) : t('dating.needsDate')}
      onBack={navigation.goBack}
      right={
        first && (
          <IconButton
            icon="checkmark-done"
            label={t('timeline.select')}
            onPress={selection.start}
          />
        )
      }
    />
  );
  const hint = (
    <Text variant="small" tone="secondary" style={styles.hint}>
      {t('dating.needsDateHint')}
    </Text>
  );

  return (
    <Screen header={header} testID="needs-date-screen">
      {first ? (
        <PhotoGrid sections={sections} selection={selection} onOpen={runFrom} top={hint} />
      ) : isOpening ? (
        <Loading />
      ) : (
        <EmptyPage icon="checkmark" title={t('dating.allDated')} body={t('dating.allDatedHint')} />
      )}
      <View style={{ paddingBottom: bottom }}>
        <BulkDating
          photoIds={datingIds}
          onDated={selection.stop}
          onClose={() => setDatingIds(null)}
        />
        {selection.isActive && <SelectionActions selection={selection} onSetDate={setDatingIds} />}
        {!selection.isActive && first && (
          <Pinned style={styles.footer}>
            <Button
              label={t('dating.oneByOne')}
              onPress={() => runFrom(first.id)}
              testID="start-run"
            />
          </Pinned>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { width: '100%', maxWidth: size.form, alignSelf: 'center', padding: space.md },
});
