import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLibrary, type LibraryPhoto } from '@/features/library';
import { space } from '@/lib/tokens';

import type { StorySession } from '../editing/story-session';

const icons = {
  draft: 'create-outline',
  onPhone: 'phone-portrait-outline',
  saved: 'cloud-done-outline',
} as const;

function statusOf(
  photo: LibraryPhoto,
  isDraft: boolean,
  storageFailed: boolean,
): keyof typeof icons | null {
  if (isDraft) return 'draft';
  const isOnlyHere = photo.storyUnsent || (photo.story !== null && !photo.remote);
  if (isOnlyHere) return storageFailed ? 'draft' : 'onPhone';
  return photo.story !== null && photo.storyConflicts.length === 0 ? 'saved' : null;
}

interface Props {
  session: StorySession;
  photo: LibraryPhoto;
}

export function StoryStatus({ session, photo }: Props): ReactElement {
  const { t } = useTranslation();
  const isDraft = useStore(session.view, (view) => view.isDirty || view.isStoring);
  const storageFailed = useLibrary((state) => state.storageFailed);
  const status = statusOf(photo, isDraft, storageFailed);
  return (
    <View style={styles.status} aria-live="polite">
      {status && (
        <>
          <Icon name={icons[status]} size={16} tone="secondary" />
          <Text variant="caption" tone="secondary" testID="story-status" style={styles.words}>
            {t(`stories.status.${status}`)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  words: { flexShrink: 1 },
});
