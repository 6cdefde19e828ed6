import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { BulkDating } from '@/features/dating';
import { AddPhotosButton, ImportProgress, ImportSummary } from '@/features/importing';
import { refreshLibrary, useLibrary } from '@/features/library';
import { StoriesView, StrandedTexts } from '@/features/stories';
import { space } from '@/lib/tokens';

import { Errands } from '../components/Errands';
import { NoPhotos } from '../components/NoPhotos';
import { PhotoGrid, type PhotoGridHandle } from '../components/PhotoGrid';
import { PhotosBar, type LibraryView } from '../components/PhotosBar';
import { SelectionActions, SelectionHeader } from '../components/SelectionBars';
import { YearsSheet } from '../components/YearsSheet';
import { useSelection } from '../hooks/useSelection';

const errands = (
  <>
    <StrandedTexts />
    <Errands />
  </>
);
const footSpaces = { addButton: 96, importSummary: 260 };

export function PhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useLibrary((state) => state.photos);
  const sections = useLibrary((state) => state.sections);
  const hasImportSummary = useLibrary((state) => state.receipts.length > 0);
  const selection = useSelection(photos);
  const grid = useRef<PhotoGridHandle>(null);
  const [view, setView] = useState<LibraryView>('photos');
  const [isListingYears, setListingYears] = useState(false);
  const [datingIds, setDatingIds] = useState<readonly string[] | null>(null);
  const open = useCallback(
    (photoId: string) => navigation.navigate('Photo', { photoId }),
    [navigation],
  );
  const canAdd = view === 'photos' && !selection.isActive;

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
            footSpace={footSpaces[hasImportSummary ? 'importSummary' : 'addButton']}
          />
        ) : (
          <NoPhotos />
        )}
        <View style={[styles.floating, !canAdd && styles.hidden]}>
          <View style={styles.add}>
            <AddPhotosButton />
          </View>
          <ImportProgress />
        </View>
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
    pointerEvents: 'box-none',
  },
  add: { position: 'absolute', bottom: space.lg, alignSelf: 'center' },
  hidden: { display: 'none' },
});
