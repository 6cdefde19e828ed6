import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Tick } from '@/components/Tick';
import { Touchable } from '@/components/Touchable';
import { PhotoImage, type LibraryPhoto } from '@/features/library';
import { useFormat } from '@/lib/format';
import { color, radius, space } from '@/lib/tokens';

import { needsAttention } from '../attention';

interface Props {
  photo: LibraryPhoto;
  hasDraft: boolean;
  /** Undefined unless photos are being selected. */
  isSelected: boolean | undefined;
  onPress: (photo: LibraryPhoto) => void;
  onLongPress: (photoId: string) => void;
}

interface Mark {
  icon: IconName;
  label: string;
  isUrgent?: boolean;
}

const MARK_SIZE = 22;
const LONG_PRESS_MS = 400;

const uploadIcons = {
  pending: 'time-outline',
  uploading: 'cloud-upload-outline',
  failed: 'alert',
} as const;

export const Tile = memo(function Tile(props: Props): ReactElement {
  const { photo, hasDraft, isSelected, onPress, onLongPress } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { uploadState } = photo;

  const marks: Mark[] = [];
  if (hasDraft) marks.push({ icon: 'create-outline', label: t('timeline.hasDraft') });
  else if (photo.story) marks.push({ icon: 'book-outline', label: t('timeline.hasStory') });
  if (photo.needsDate) marks.push({ icon: 'calendar-outline', label: t('dating.needsDate') });
  if (needsAttention(photo))
    marks.push({ icon: 'git-compare-outline', label: t('timeline.attention'), isUrgent: true });
  if (uploadState !== 'done') {
    const label = t(`timeline.upload.${uploadState}`);
    marks.push({ icon: uploadIcons[uploadState], label, isUrgent: uploadState === 'failed' });
  }
  const name = t('timeline.tile', { date: format.date(photo.shown) });

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[name, ...marks.map(({ label }) => label)].join(', ')}
      onPress={() => onPress(photo)}
      onLongPress={() => onLongPress(photo.id)}
      delayLongPress={LONG_PRESS_MS}
      style={styles.tile}
      testID={`photo-tile-${photo.id}`}
    >
      <PhotoImage photo={photo} size="thumb" style={[styles.image, isSelected && styles.inset]} />
      {marks.length > 0 && (
        <View style={styles.marks}>
          {marks.map(({ icon, isUrgent }) => (
            <View key={icon} style={[styles.mark, isUrgent && styles.urgent]}>
              <Icon name={icon} size={13} color={color.onDark} />
            </View>
          ))}
        </View>
      )}
      {isSelected !== undefined && <Tick isChosen={isSelected} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // The keyboard's focus ring is drawn inside the tile, over its picture.
  tile: { flex: 1, zIndex: 0, outlineOffset: -4, backgroundColor: color.field },
  // A browser would otherwise answer a long press with its "save image" menu.
  image: { flex: 1, zIndex: -1, pointerEvents: 'none' },
  inset: { margin: space.md, borderRadius: radius.sm },
  marks: { position: 'absolute', left: 5, bottom: 5, flexDirection: 'row', gap: space.xs },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.badge,
  },
  urgent: { backgroundColor: color.danger },
});
