import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorText } from '@/components/ErrorText';
import { Text } from '@/components/Text';
import { useLibrary } from '@/features/library';
import { space } from '@/lib/tokens';

import { OtherDrafts } from './OtherDrafts';
import { StoryActions, type StoryEditorProps } from './StoryActions';
import { StoryConflict } from './StoryConflict';
import { StoryCount } from './StoryCount';
import { StoryField } from './StoryField';
import { StoryPrompt } from './StoryPrompt';
import { StoryStatus } from './StoryStatus';

export function StoryEditor(props: StoryEditorProps): ReactElement {
  const { editor, photo } = props;
  const { session } = editor;
  const { t } = useTranslation();
  const fillCount = useStore(session.view, (view) => view.fillCount);
  const storageFailed = useLibrary((state) => state.storageFailed);
  const [conflict] = photo.storyConflicts;

  return (
    <View key={photo.id} style={styles.editor}>
      {conflict && (
        <StoryConflict
          story={photo.story}
          conflict={conflict}
          hasDraft={editor.isDirty}
          onChoose={(choice) => void session.settle(conflict, choice)}
        />
      )}
      <View style={styles.heading}>
        <Text variant="label" tone="secondary">
          {t('stories.label')}
        </Text>
        <StoryStatus session={session} photo={photo} />
      </View>
      {/* The question stays until the first save: it is being answered, and the field must not jump. */}
      {photo.story === null && <StoryPrompt />}
      <ErrorText>{storageFailed ? t('stories.notStored') : null}</ErrorText>
      <StoryCount session={session} />
      <StoryField key={fillCount} session={session} />
      <StoryActions {...props} />
      <OtherDrafts session={session} photoId={photo.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.sm },
  heading: {
    minHeight: space.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
