import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { color, size, space } from '@/lib/tokens';
import { useIsWide } from '@/lib/wide-screen';

import type { StorySession } from '../editing/story-session';
import { storyType } from './story-type';

/** A longer story scrolls inside the field, which keeps the caret above the keyboard. */
const heightsUnderPhoto = { minHeight: 186, maxHeight: 248 };
const SHARE_BESIDE_PHOTO = 0.42;

/**
 * Uncontrolled and without `maxLength`: writing into a field breaks the word that a Bangla keyboard
 * or dictation is composing. To show other text, the parent changes its key.
 */
export function StoryField({ session }: { session: StorySession }): ReactElement {
  const { t } = useTranslation();
  const [initialText] = useState(session.text);
  const [isFocused, setFocused] = useState(false);
  const { height } = useWindowDimensions();
  const heights = useIsWide() ? { height: height * SHARE_BESIDE_PHOTO } : heightsUnderPhoto;
  return (
    <TextInput
      testID="story-input"
      aria-label={t('stories.label')}
      placeholder={t('stories.placeholder')}
      placeholderTextColor={color.secondary}
      multiline
      defaultValue={initialText}
      onChangeText={session.type}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.field, heights, isFocused && styles.focused]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    ...storyType,
    paddingHorizontal: 0,
    paddingVertical: space.xs,
    textAlignVertical: 'top',
    borderBottomWidth: size.hairline,
    borderBottomColor: color.hairline,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderBottomColor: color.ink },
});
