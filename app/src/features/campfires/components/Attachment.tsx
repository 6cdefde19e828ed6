import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { PhotoImage, useLibrary, usePhoto } from '@/features/library';
import { radius, size, space } from '@/lib/tokens';

import { changeDraft, type Draft, type DraftPlace } from '../store/drafts';
import { SharedImage } from './SharedImage';

/** A draft's photo. Its story is offered whole, and is shared only if the person takes it. */
export function Attachment({
  place,
  draft,
}: {
  place: DraftPlace;
  draft: Draft;
}): ReactElement | null {
  const { t } = useTranslation();
  const chosen = usePhoto(draft.photoId ?? '');
  const kept = draft.photoId === undefined ? place.entry?.photo : null;
  const isLoaded = useLibrary((library) => library.hasSynced);
  if (!draft.photoId && !kept) return null;
  const story = chosen?.story;
  return (
    <View style={styles.row}>
      {chosen && <PhotoImage key={chosen.id} photo={chosen} size="thumb" style={styles.image} />}
      {kept && <SharedImage photo={kept} size="thumb" contentFit="cover" style={styles.image} />}
      {!chosen && !kept && isLoaded && (
        <Text variant="small" tone="danger">
          {t('campfires.photoRemoved')}
        </Text>
      )}
      <IconButton
        icon="close-circle-outline"
        label={t('campfires.detach')}
        onPress={() => changeDraft(place, { photoId: null })}
      />
      {!!story && !draft.text.includes(story) && (
        <Chip
          label={t('campfires.useStory')}
          onPress={() =>
            changeDraft(place, { text: [draft.text, story].filter(Boolean).join('\n\n') })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  image: { width: size.header, height: size.header, borderRadius: radius.sm },
});
