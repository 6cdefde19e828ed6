import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { color, size, space } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'role' | 'aria-checked' | 'testID'> {
  icon: IconName;
  label: string;
  detail?: string;
  tone?: 'primary' | 'danger';
  strong?: boolean;
  /** What ends the row, in place of a chevron. */
  children?: ReactNode;
  onPress?: () => void;
}

/** A line of a list, over a hairline. */
export function Row({
  icon,
  label,
  detail,
  tone,
  strong,
  children,
  ...props
}: Props): ReactElement {
  const Frame = props.onPress ? Touchable : View;
  return (
    // Controls of its own can be wide, and then go under the label.
    <Frame {...props} style={[styles.row, !props.onPress && styles.wrapping]}>
      <Icon name={icon} tone={tone} />
      <View style={props.onPress ? styles.words : styles.wholeWords}>
        <Text variant={strong ? 'strong' : 'body'} tone={tone}>
          {label}
        </Text>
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
  wrapping: { flexWrap: 'wrap' },
  words: { flex: 1 },
  wholeWords: { flexGrow: 1 },
});
