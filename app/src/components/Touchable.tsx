import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button to screen readers, dimmed while pressed. */
export function Touchable({ style, ...props }: Props): ReactElement {
  return (
    <Pressable
      role={props.accessibilityRole ? undefined : 'button'}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
    />
  );
}
