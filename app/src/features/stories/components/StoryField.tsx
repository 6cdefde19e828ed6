import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { color, size, space } from '@/lib/tokens';

import type { StorySession } from '../editing/story-session';
import { storyType } from './story-type';

const LINES_AT_LEAST = 6;
const LINES_AT_MOST = 8;

/**
 * Uncontrolled and without `maxLength`: writing into a field breaks the word that a Bangla keyboard
 * or dictation is composing. To show other text, the parent changes its key.
 */
export function StoryField({ session }: { session: StorySession }): ReactElement {
  const { t } = useTranslation();
  const [initialText] = useState(session.text);
  const [isFocused, setFocused] = useState(false);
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
      style={[styles.field, isFocused && styles.focused]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    ...storyType,
    // A longer story scrolls inside the field, which keeps the caret above the keyboard.
    minHeight: storyType.lineHeight * LINES_AT_LEAST,
    maxHeight: storyType.lineHeight * LINES_AT_MOST,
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
