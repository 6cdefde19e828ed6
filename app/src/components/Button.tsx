import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { color, size, space } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { usePalette } from './surface';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** A filled pill, an outlined one, bare text, or a red pill. */
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const isFilled = kind === 'primary' || kind === 'danger';
  const enabled = {
    primary: { fill: palette.primary, ink: palette.inverse },
    danger: { fill: color.danger, ink: color.onDark },
    secondary: { fill: color.transparent, ink: palette.primary },
    quiet: { fill: color.transparent, ink: palette.primary },
  }[kind];
  const { fill, ink } = disabled
    ? { fill: isFilled ? palette.disabled : color.transparent, ink: palette.secondary }
    : enabled;

  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.pill,
        compact && styles.compact,
        { backgroundColor: fill },
        kind === 'secondary' && { borderWidth: size.hairline, borderColor: palette.outline },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <>
          {icon && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
          <Text
            variant={compact ? 'smallStrong' : 'strong'}
            centered
            style={[styles.label, { color: ink }]}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    // Not fully round, so that a label of several lines keeps its corners.
    borderRadius: size.button / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
