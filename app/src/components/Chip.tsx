import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, size, space } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { usePalette } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Given for one choice among several; left out for a plain action. */
  selected?: boolean;
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
}

export function Chip({ label, selected, icon, ...props }: Props): ReactElement {
  const palette = usePalette();
  const tone = selected ? 'inverse' : props.disabled ? 'secondary' : 'primary';
  return (
    <Touchable
      {...props}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.chip, { backgroundColor: selected ? palette.primary : palette.field }]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="smallStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1 },
});
