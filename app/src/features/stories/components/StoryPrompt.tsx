import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { space } from '@/lib/tokens';

const prompts = ['who', 'where', 'next', 'occasion', 'photographer', 'senses', 'children'] as const;

export function StoryPrompt(): ReactElement {
  const { t } = useTranslation();
  const [turn, setTurn] = useState(0);
  return (
    <View style={styles.row}>
      <Text variant="title" accent aria-live="polite" testID="story-prompt" style={styles.words}>
        {t(`stories.prompts.${prompts[turn] ?? 'who'}`)}
      </Text>
      <IconButton
        icon="shuffle-outline"
        label={t('stories.anotherPrompt')}
        onPress={() => setTurn((turn + 1) % prompts.length)}
        testID="another-prompt"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
