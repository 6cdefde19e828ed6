import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { useLibrary } from '@/features/library';

import type { StorySession } from '../editing/story-session';
import { RemoveDraftButton } from './RemoveDraftButton';
import { TextCard } from './TextCard';

interface Props {
  session: StorySession;
  photoId: string;
}

/** Drafts of this story that the field does not hold, such as one typed in another tab. */
export function OtherDrafts({ session, photoId }: Props): ReactElement[] {
  const { t } = useTranslation();
  const drafts = useLibrary(
    useShallow((state) =>
      state.drafts.filter((draft) => draft.photoId === photoId && !session.holds(draft)),
    ),
  );
  return drafts.map((draft) => (
    <TextCard
      key={draft.id}
      caption={t('stories.otherDraft')}
      text={draft.text}
      testID="other-draft"
    >
      <Button
        label={t('stories.append')}
        kind="secondary"
        compact
        onPress={() => session.append(draft)}
      />
      <RemoveDraftButton draftId={draft.id} />
    </TextCard>
  ));
}
