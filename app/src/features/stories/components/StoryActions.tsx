import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { confirm } from '@/components/confirm';
import type { LibraryPhoto } from '@/features/library';
import { space } from '@/lib/tokens';

import type { StoryEditing } from '../hooks/useStoryEditor';
import { VersionsSheet } from './VersionsSheet';

export interface StoryEditorProps {
  editor: StoryEditing;
  photo: LibraryPhoto;
}

export function StoryActions({ editor, photo }: StoryEditorProps): ReactElement {
  const { t } = useTranslation();
  const [showsVersions, setShowsVersions] = useState(false);

  const confirmLosingDraft = (): Promise<boolean> =>
    confirm({
      title: t('stories.discardTitle'),
      body: t('stories.discardBody'),
      action: t('stories.discard'),
      danger: true,
    });

  async function discard(): Promise<void> {
    if (await confirmLosingDraft()) await editor.session.discard();
  }

  async function restore(text: string): Promise<void> {
    if (editor.isDirty && !(await confirmLosingDraft())) return;
    setShowsVersions(false);
    await editor.session.restore(text);
  }

  return (
    <View style={styles.actions}>
      {!!photo.storyRevision && (
        <Chip
          label={t('stories.versions.open')}
          icon="time-outline"
          onPress={() => setShowsVersions(true)}
          testID="story-versions"
        />
      )}
      {editor.isDirty && (
        <Chip label={t('stories.discard')} onPress={() => void discard()} testID="discard-draft" />
      )}
      {showsVersions && (
        <VersionsSheet
          photo={photo}
          onRestore={(text) => void restore(text)}
          onClose={() => setShowsVersions(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingTop: space.xs },
});
