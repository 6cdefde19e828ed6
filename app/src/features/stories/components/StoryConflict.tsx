import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { space } from '@/lib/tokens';

import type { Conflict, ConflictChoice } from '../editing/story-session';
import { TextCard } from './TextCard';

interface Props {
  story: string | null;
  conflict: Conflict;
  /** Choosing would replace the draft, so it has to wait. */
  hasDraft: boolean;
  onChoose: (choice: ConflictChoice) => void;
}

const choices = ['both', 'current', 'other'] as const;

export function StoryConflict({ story, conflict, hasDraft, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.conflict} testID="story-conflict">
      <Text variant="heading" role="alert">
        {t('stories.conflict.title')}
      </Text>
      <Text variant="small" tone="secondary">
        {t(hasDraft ? 'stories.conflict.draftFirst' : 'stories.conflict.body')}
      </Text>
      <TextCard caption={t('stories.conflict.current')} text={story ?? ''} />
      <TextCard caption={t('stories.conflict.other')} text={conflict.text} />
      {choices.map((choice) => (
        <Button
          key={choice}
          label={t(`stories.conflict.keep.${choice}`)}
          kind={choice === 'both' ? 'primary' : 'secondary'}
          compact
          disabled={hasDraft}
          onPress={() => onChoose(choice)}
          testID={`keep-${choice}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ conflict: { gap: space.sm, paddingVertical: space.md } });
