import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { BulkDating } from '@/features/dating';
import { AddPhotosButton, ImportProgress } from '@/features/importing';
import { refreshLibrary, useLibrary } from '@/features/library';
import { StoriesView } from '@/features/stories';
import { space } from '@/lib/tokens';

import { Errands } from '../components/Errands';
import { NoPhotos } from '../components/NoPhotos';
import { PhotoGrid, type PhotoGridHandle } from '../components/PhotoGrid';
import { PhotosBar, type LibraryView } from '../components/PhotosBar';
import { SelectionActions, SelectionHeader } from '../components/SelectionBars';
import { YearsSheet } from '../components/YearsSheet';
import { useSelection } from '../hooks/useSelection';

const errands = <Errands />;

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
        {view === 'stories' ? (
          <StoriesView onOpenPhoto={open} />
        ) : sections.length > 0 ? (
          <PhotoGrid
            ref={grid}
            sections={sections}
            selection={selection}
            onOpen={open}
            top={errands}
          />
        ) : (
          <NoPhotos />
        )}
        <View style={[styles.add, (selection.isActive || view === 'stories') && styles.hidden]}>
          <AddPhotosButton />
        </View>
        <ImportProgress
          onSetOneDate={setDatingIds}
          onShowUndated={() => navigation.navigate('NeedsDate')}
        />
      </View>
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
  add: { position: 'absolute', bottom: space.lg, alignSelf: 'center' },
  hidden: { display: 'none' },
});
