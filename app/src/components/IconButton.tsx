import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, size } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { usePalette, type Tone } from './surface';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  outlined?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, label, tone, outlined, ...props }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[
        styles.button,
        outlined && { borderWidth: size.hairline, borderColor: palette.outline },
        props.disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
