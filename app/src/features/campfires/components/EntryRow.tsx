import type { Entry } from '@family/core/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Surface } from '@/components/surface';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { storyType } from '@/features/stories';
import { useFormat } from '@/lib/format';
import { color, radius, size, space } from '@/lib/tokens';

import { SharedImage } from './SharedImage';

interface Props {
  entry: Entry;
  isOwn: boolean;
  onEnlarge: () => void;
  /** Left out where it is not allowed. */
  onEdit?: () => void;
  onDelete?: () => void;
}

/** A message is a bubble, and a memory a wide block in the reading face. */
export function EntryRow({ entry, isOwn, onEnlarge, onEdit, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { photo, authorName } = entry;
  const isMemory = entry.kind === 'memory';
  const isOwnBubble = isOwn && !isMemory;
  const facts = [
    t(`campfires.kinds.${entry.kind}`),
    format.instant(entry.createdAt),
    entry.editedAt && t('campfires.edited'),
  ];

  return (
    <View testID="entry" style={[styles.row, isOwnBubble && styles.atRight]}>
      <Text variant="smallStrong">{authorName}</Text>
      <Surface dark={isOwnBubble}>
        <View
          style={[
            styles.body,
            isMemory ? styles.memory : styles.bubble,
            isOwnBubble && styles.ownBubble,
          ]}
        >
          {photo && (
            <Touchable
              aria-label={t('campfires.photoBy', { name: authorName })}
              onPress={onEnlarge}
              style={isMemory ? styles.widePhoto : styles.bubblePhoto}
            >
              <SharedImage
                photo={photo}
                size="thumb"
                contentFit="contain"
                style={[styles.photo, { aspectRatio: Math.max(photo.width / photo.height, 0.6) }]}
                testID="entry-photo"
              />
            </Touchable>
          )}
          {entry.photoRemoved && (
            <Text variant="small" tone="secondary">
              {t('campfires.photoRemoved')}
            </Text>
          )}
          <Text selectable style={isMemory && storyType}>
            {entry.text}
          </Text>
        </View>
      </Surface>
      <View style={styles.foot}>
        <Text variant="caption" tone="secondary" style={styles.facts}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {onEdit && (
          <IconButton
            icon="create-outline"
            tone="secondary"
            label={t('campfires.editEntry')}
            onPress={onEdit}
            testID="edit-entry"
          />
        )}
        {onDelete && (
          <IconButton
            icon="trash-outline"
            tone="secondary"
            label={t('campfires.deleteEntry')}
            onPress={onDelete}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingHorizontal: space.gutter, paddingVertical: space.sm },
  atRight: { alignItems: 'flex-end' },
  body: {
    gap: space.sm,
    marginVertical: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
  },
  memory: { width: '100%', borderWidth: size.hairline, borderColor: color.hairline },
  bubble: { maxWidth: '80%', backgroundColor: color.field },
  ownBubble: { backgroundColor: color.ink },
  widePhoto: { width: '100%', maxWidth: 360 },
  bubblePhoto: { width: 260, maxWidth: '100%' },
  photo: { width: '100%', borderRadius: radius.sm },
  foot: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  facts: { flexShrink: 1 },
});
