import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Pinned } from '@/components/Pinned';
import { refreshLibrary, useLibrary } from '@/features/library';
import { useConnectivity } from '@/lib/connectivity';
import { useErrorText } from '@/lib/error-text';
import { space } from '@/lib/tokens';

import { needsAttention } from '../attention';
import { useDraftedIds } from '../hooks/useDraftedIds';

/** What in the library waits for a person, above the grid. */
export function Errands({ onShowStories }: { onShowStories: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const photos = useLibrary((state) => state.photos);
  const refreshFailure = useLibrary((state) => state.refreshFailure);
  const isOnline = useConnectivity((state) => state.online);
  const draftedIds = [...useDraftedIds()];
  const shownDraftIds = draftedIds.filter((id) => useLibrary.getState().byId.has(id));
  const strandedCount = draftedIds.length - shownDraftIds.length;
  const undatedCount = photos.filter(({ needsDate }) => needsDate).length;
  const disputedIds = photos.filter(needsAttention).map(({ id }) => id);
  // An empty grid gives the failure in full.
  const failure = isOnline && photos.length > 0 && refreshFailure;
  if (undatedCount + disputedIds.length + draftedIds.length === 0 && !failure) return null;

  const openFirst = ([photoId]: string[]) => {
    if (photoId) navigation.navigate('Photo', { photoId });
  };
  return (
    <Pinned style={styles.errands}>
      {undatedCount > 0 && (
        <Chip
          icon="calendar-outline"
          label={t('dating.needsDateCount', { total: undatedCount })}
          onPress={() => navigation.navigate('NeedsDate')}
          testID="needs-date"
        />
      )}
      {shownDraftIds.length > 0 && (
        <Chip
          icon="create-outline"
          label={t('timeline.drafts', { total: shownDraftIds.length })}
          onPress={() => openFirst(shownDraftIds)}
          testID="open-draft"
        />
      )}
      {disputedIds.length > 0 && (
        <Chip
          icon="git-compare-outline"
          label={t('timeline.needAttention', { count: disputedIds.length })}
          onPress={() => openFirst(disputedIds)}
          testID="needs-attention"
        />
      )}
      {strandedCount > 0 && (
        <Chip
          icon="document-text-outline"
          label={t('timeline.stranded', { total: strandedCount })}
          onPress={onShowStories}
          testID="show-stranded"
        />
      )}
      {failure && (
        <Chip icon="refresh" label={errorText(failure)} onPress={() => void refreshLibrary()} />
      )}
    </Pinned>
  );
}

const styles = StyleSheet.create({
  errands: {
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
  },
});
