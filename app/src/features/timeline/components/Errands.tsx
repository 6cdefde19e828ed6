import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { refreshLibrary, useLibrary } from '@/features/library';
import { useConnectivity } from '@/lib/connectivity';
import { useErrorText } from '@/lib/error-text';
import { space } from '@/lib/tokens';

import { needsAttention } from '../attention';

/** What in the library waits for a person, above the grid. */
export function Errands(): ReactElement | null {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const navigation = useNavigation();
  const photos = useLibrary((state) => state.photos);
  const refreshFailure = useLibrary((state) => state.refreshFailure);
  const isOnline = useConnectivity((state) => state.online);
  const undatedCount = photos.filter(({ needsDate }) => needsDate).length;
  const disputed = photos.filter(needsAttention);
  const [firstDisputed] = disputed;
  const failure = isOnline && refreshFailure;
  if (undatedCount === 0 && !firstDisputed && !failure) return null;

  return (
    <View style={styles.errands}>
      {undatedCount > 0 && (
        <Chip
          icon="calendar-outline"
          label={t('dating.needsDateCount', { total: undatedCount })}
          onPress={() => navigation.navigate('NeedsDate')}
          testID="needs-date"
        />
      )}
      {firstDisputed && (
        <Chip
          icon="git-compare-outline"
          label={t('timeline.needAttention', { count: disputed.length })}
          onPress={() => navigation.navigate('Photo', { photoId: firstDisputed.id })}
          testID="needs-attention"
        />
      )}
      {failure && (
        <Chip icon="refresh" label={errorText(failure)} onPress={() => void refreshLibrary()} />
      )}
    </View>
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
