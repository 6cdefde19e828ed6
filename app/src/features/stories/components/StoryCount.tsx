import { limits } from '@family/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ErrorText } from '@/components/ErrorText';
import { Text } from '@/components/Text';

import type { StorySession } from '../editing/story-session';

const limit = limits.storyLength;

export function StoryCount({ session }: { session: StorySession }): ReactElement | null {
  const { t } = useTranslation();
  const length = useStore(session.view, (view) => view.length);
  const isTooLong = useStore(session.view, (view) => view.isTooLong);
  if (isTooLong) {
    const over = (length ?? 0) - limit;
    return (
      <ErrorText>{over > 0 ? t('stories.over', { over, limit }) : t('stories.tooLarge')}</ErrorText>
    );
  }
  if (length === null) return null;
  return (
    <Text variant="caption" tone="secondary" testID="story-count">
      {t('stories.count', { length, limit })}
    </Text>
  );
}
