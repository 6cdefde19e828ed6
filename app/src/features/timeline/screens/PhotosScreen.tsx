import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Covered } from '@/components/Covered';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { BulkDating } from '@/features/dating';
import { AddPhotosButton, ImportProgress, ImportSummary } from '@/features/importing';
import { refreshLibrary, useLibrary } from '@/features/library';
import { StoriesView } from '@/features/stories';
import { color, space } from '@/lib/tokens';

import { Errands } from '../components/Errands';
import { NoPhotos } from '../components/NoPhotos';
import { PhotoGrid, type PhotoGridHandle } from '../components/PhotoGrid';
import { PhotosBar, type LibraryView } from '../components/PhotosBar';
import { SelectionActions, SelectionHeader } from '../components/SelectionBars';
import { YearsSheet } from '../components/YearsSheet';
import { useSelection } from '../hooks/useSelection';

const CLEAR_OF_ADD_BUTTON = 96;

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useLibrary((state) => state.photos);
  const sections = useLibrary((state) => state.sections);
  const selection = useSelection(photos);
  const grid = useRef<PhotoGridHandle>(null);
  const [view, setView] = useState<LibraryView>('photos');
  const [isListingYears, setListingYears] = useState(false);
  const [datingIds, setDatingIds] = useState<readonly string[] | null>(null);
  const open = useCallback(
    (photoId: string) => navigation.navigate('Photo', { photoId }),
    [navigation],
  );
  const errands = useMemo(() => <Errands onShowStories={() => setView('stories')} />, []);

  const header = selection.isActive ? (
    <SelectionHeader selection={selection} photos={photos} />
  ) : (
    <PhotosBar view={view} onChange={setView}>
      {/* A browser has no pull-to-refresh. */}
      {Platform.OS === 'web' && (
        <IconButton
          icon="refresh"
          label={t('timeline.refresh')}
          onPress={() => void refreshLibrary()}
          testID="refresh-photos"
        />
      )}
      {view === 'photos' && sections.length > 0 && (
        <>
          <IconButton
            icon="calendar-number-outline"
            label={t('timeline.years')}
            onPress={() => setListingYears(true)}
            testID="show-years"
          />
          <IconButton
            icon="checkmark-done"
            label={t('timeline.select')}
            onPress={selection.start}
            testID="select-photos"
          />
        </>
      )}
    </PhotosBar>
  );

  return (
    <Screen header={header} testID="photos-screen">
      <View style={styles.fill}>
        <Covered when={view === 'stories'}>
          {sections.length > 0 ? (
            <PhotoGrid
              ref={grid}
              sections={sections}
              selection={selection}
              onOpen={open}
              top={errands}
              footSpace={CLEAR_OF_ADD_BUTTON}
            />
          ) : (
            <NoPhotos top={errands} />
          )}
          <View style={[styles.floating, selection.isActive && styles.hidden]}>
            <View style={styles.spacer} />
            <AddPhotosButton />
            <ImportProgress />
          </View>
        </Covered>
        {view === 'stories' && (
          <View style={[StyleSheet.absoluteFill, styles.stories]}>
            <StoriesView onOpenPhoto={open} />
          </View>
        )}
      </View>
      {!selection.isActive && view === 'photos' && (
        <ImportSummary
          onSetOneDate={setDatingIds}
          onShowUndated={() => navigation.navigate('NeedsDate')}
        />
      )}
      <BulkDating
        photoIds={datingIds}
        onDated={selection.stop}
        onClose={() => setDatingIds(null)}
      />
      {selection.isActive && <SelectionActions selection={selection} onSetDate={setDatingIds} />}
      {isListingYears && (
        <YearsSheet
          sections={sections}
          onChoose={(index) => grid.current?.showSection(index)}
          onClose={() => setListingYears(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floating: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    padding: space.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
  stories: { backgroundColor: color.page },
  hidden: { display: 'none' },
});
