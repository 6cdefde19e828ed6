import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useLibrary } from '@/features/library';
import { space } from '@/lib/tokens';

import { readingColumn } from './reading-column';
import { RemoveDraftButton } from './RemoveDraftButton';
import { TextCard } from './TextCard';

/** What was written for photos that were deleted elsewhere or never uploaded, or for one of them. */
export function StrandedTexts({ photoId }: { photoId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const drafts = useLibrary(
    useShallow((state) =>
      state.drafts.filter(
        (draft) => !state.byId.has(draft.photoId) && (!photoId || draft.photoId === photoId),
      ),
    ),
  );
  if (drafts.length === 0) return null;
  return (
    <View style={styles.texts}>
      {drafts.map(({ id, text }) => (
        <TextCard key={id} caption={t('stories.stranded')} text={text} testID="stranded-text">
          <RemoveDraftButton draftId={id} />
        </TextCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {
    ...readingColumn,
    paddingVertical: space.sm,
    gap: space.sm,
  },
});
