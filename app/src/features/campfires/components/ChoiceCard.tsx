import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { color, radius, size, space } from '@/lib/tokens';

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** Given for one choice among several; left out for a card that leads somewhere. */
  selected?: boolean;
  onPress: () => void;
  testID?: string;
}

export function ChoiceCard({ icon, title, hint, selected, ...props }: Props): ReactElement {
  const isChoice = selected !== undefined;
  const mark = selected ? 'checkmark-circle' : isChoice ? 'ellipse-outline' : 'chevron-forward';
  return (
    <Touchable
      {...props}
      role={isChoice ? 'radio' : 'button'}
      aria-checked={selected}
      style={[styles.card, selected && styles.selected]}
    >
      <View style={styles.well}>
        <Icon name={icon} size={20} />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {!!hint && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      <Icon name={mark} tone={selected ? 'primary' : 'secondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: size.hairline,
    borderColor: color.hairline,
  },
  selected: { borderColor: color.ink },
  well: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: color.field,
  },
  words: { flex: 1 },
});
