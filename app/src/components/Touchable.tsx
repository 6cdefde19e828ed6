import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** React Native for Web answers the space bar only on buttons, not on ticks, choices or tabs. */
const spaceBarPresses = Platform.OS === 'web' && {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key !== ' ' || event.currentTarget.role === 'button') return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Touchable({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role={props.accessibilityRole ? undefined : 'button'}
      {...(spaceBarPresses as object)}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
    />
  );
}
