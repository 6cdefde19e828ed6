import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { color, radius, size, space } from '@/lib/tokens';
import { scriptOf, typeStyle } from '@/lib/typography';

import { ErrorText } from './ErrorText';
import { usePalette } from './surface';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const borderColor = error ? palette.danger : isFocused ? palette.primary : color.transparent;
  const { lineHeight, ...face } = typeStyle(
    'reading',
    scriptOf(props.value || props.placeholder || ''),
    { mostScale: props.maxFontSizeMultiplier },
  );

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor: palette.field, borderColor }]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.secondary}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            face,
            { color: palette.primary },
            // iOS sets a single line off-centre when it has a line height.
            props.multiline && { lineHeight, textAlignVertical: 'top' },
            style,
          ]}
        />
        {trailing}
      </View>
      <ErrorText>{error}</ErrorText>
      {!error && !!hint && (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.md, borderWidth: 1.5 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch + space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
