import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '@/lib/tokens';

import { Text } from './Text';

interface Props {
  title: string;
  /** The answers, as buttons. */
  children: ReactNode;
  testID?: string;
}

/** Something that waits in the page for a person to settle it. */
export function Question({ title, children, testID }: Props): ReactElement {
  return (
    <View style={styles.card} testID={testID}>
      <Text variant="smallStrong" role="alert">
        {title}
      </Text>
      <View style={styles.answers}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.lg,
    backgroundColor: color.dangerWash,
  },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
