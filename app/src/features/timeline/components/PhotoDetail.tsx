/** One photo with its date and story. Key it by the photo's id. */

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { notify } from '@/components/notify';
import { DateField, useDateDraft } from '@/features/dating';
import type { LibraryPhoto } from '@/features/library';
import { StoryEditor, useStoryEditor } from '@/features/stories';
import { space } from '@/lib/tokens';
import { KeyboardAwareScrollView, useIsKeyboardOpen } from '@/platform/keyboard';

import { deleteAfterAsking } from '../delete-photos';
import type { Neighbours } from '../hooks/useNeighbours';
import { PhotoPager } from './PhotoPager';
import { PhotoQuestions } from './PhotoQuestions';
import { ViewerLayout } from './ViewerLayout';

interface Props {
  photo: LibraryPhoto;
  neighbours: Neighbours;
  isEnlarged: boolean;
  onEnlarge: (isEnlarged: boolean) => void;
  onShow: (photoId: string) => void;
}

const pictureShares = { enlarged: 1, reading: 0.44, typing: 0.22 };

export function PhotoDetail(props: Props): ReactElement {
  const { photo, neighbours, isEnlarged, onEnlarge, onShow } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useDateDraft(photo);
  const story = useStoryEditor(photo.id);
  const isTyping = useIsKeyboardOpen();
  const panel = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const { nextWithoutStoryId } = neighbours;
  const isStoryRefused = story.isDirty && !story.canSave;
  // A story keeps its own draft, and a refused date is not worth a question.
  const wouldLoseDate = date.isDirty && !date.problem;

  async function leaveBy(leave: () => void): Promise<void> {
    const question = {
      title: t('timeline.discardTitle'),
      body: t('timeline.discardBody'),
      action: t('timeline.discard'),
    };
    if (!wouldLoseDate || (await confirm(question))) leave();
  }

  usePreventRemove(
    wouldLoseDate,
    ({ data }) => void leaveBy(() => navigation.dispatch(data.action)),
  );

  /** Resolves to whether everything on the screen is now kept. */
  async function save(): Promise<boolean> {
    Keyboard.dismiss();
    const outcome = await date.save();
    if (outcome === 'refused') {
      onEnlarge(false);
      panel.current?.scrollTo({ y: 0 });
      return false;
    }
    const isStoryKept = !story.canSave || (await story.save());
    const isKept = outcome === 'saved' && isStoryKept;
    // Success needs no notice: the date and the story each show how they stand.
    if (!isKept) notify({ kind: 'error', title: t('timeline.notSaved') });
    return isKept && !isStoryRefused;
  }

  async function saveAndShow(photoId: string): Promise<void> {
    if (!(date.isDirty || story.isDirty) || (await save())) onShow(photoId);
  }

  /** Saves first, so that the story on offer is the one on the screen. */
  async function addToCampfire(): Promise<void> {
    if (!story.isDirty || (await save()))
      navigation.navigate('AddToCampfire', { photoId: photo.id });
  }

  async function remove(): Promise<void> {
    if (await deleteAfterAsking([photo.id])) navigation.goBack();
  }

  const actions = (
    <>
      <IconButton
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => void remove()}
        testID="delete-photo"
      />
      <Button
        compact
        kind={date.isDirty || story.isDirty ? 'primary' : 'secondary'}
        label={t('common.save')}
        disabled={isStoryRefused && !date.isDirty}
        onPress={() => void save()}
        style={styles.save}
        testID="save-photo"
      />
    </>
  );

  return (
    <>
      <Header onBack={navigation.goBack} right={actions} />
      <ViewerLayout
        pictureShare={pictureShares[isEnlarged ? 'enlarged' : isTyping ? 'typing' : 'reading']}
        picture={
          <PhotoPager
            photo={photo}
            neighbours={neighbours}
            isEnlarged={isEnlarged}
            isTyping={isTyping}
            onToggleSize={() => (isTyping ? Keyboard.dismiss() : onEnlarge(!isEnlarged))}
            onShow={(photoId) => void leaveBy(() => onShow(photoId))}
          />
        }
      >
        <KeyboardAwareScrollView
          ref={panel}
          bottomOffset={space.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.panel}
        >
          <PhotoQuestions photo={photo} onDelete={() => void remove()} />
          <DateField photo={photo} draft={date} />
          <StoryEditor editor={story} photo={photo} />
          {nextWithoutStoryId && (
            <Button
              kind="secondary"
              label={t('timeline.nextWithoutStory')}
              onPress={() => void saveAndShow(nextWithoutStoryId)}
              testID="next-without-story"
            />
          )}
          {photo.remote && (
            <Button
              kind="secondary"
              icon="chatbubbles-outline"
              label={t('campfires.addPhoto')}
              onPress={() => void addToCampfire()}
              testID="add-to-campfire"
            />
          )}
        </KeyboardAwareScrollView>
      </ViewerLayout>
    </>
  );
}

const styles = StyleSheet.create({
  save: { marginHorizontal: space.sm },
  panel: { padding: space.gutter, gap: space.lg },
});
