import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { color, size, space } from '@/lib/tokens';

interface Props {
  icon: IconName;
  label: string;
  detail?: string;
  /** The row's own control. A row with `onPress` is a button instead, and ends in a chevron. */
  children?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function Row({ icon, label, detail, children, ...props }: Props): ReactElement {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame {...props} style={styles.row}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text>{label}</Text>
        {!!detail && (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children ?? <Icon name="chevron-forward" size={18} tone="secondary" />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: size.hairline,
    borderBottomColor: color.hairline,
  },
  words: { flex: 1 },
});
