import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { color, radius, size, space } from '@/lib/tokens';

import { storyType } from './story-type';

interface Props {
  caption: string;
  text: string;
  /** Buttons, set before Copy. */
  children?: ReactNode;
  testID?: string;
}

/** A text that is not the one in the editor: it can always be read whole and copied. */
export function TextCard({ caption, text, children, testID }: Props): ReactElement {
  const { t } = useTranslation();
  const [copied, setCopied] = useState<string>();
  const copy = async (): Promise<void> => {
    if (await setStringAsync(text)) setCopied(text);
  };
  return (
    <View style={styles.card} testID={testID}>
      <Text variant="caption" tone="secondary">
        {caption}
      </Text>
      <Text selectable style={storyType}>
        {text || t('stories.conflict.empty')}
      </Text>
      <View style={styles.actions}>
        {children}
        <Button
          label={t(copied === text ? 'stories.copied' : 'stories.copy')}
          icon={copied === text ? 'checkmark' : 'copy-outline'}
          kind="quiet"
          compact
          onPress={() => void copy()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    paddingBottom: space.sm,
    gap: space.sm,
    borderRadius: radius.lg,
    borderWidth: size.hairline,
    borderColor: color.hairline,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
