import { Children, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { scriptOf, typeStyle, type TextVariant } from '@/lib/typography';

import { useMostTextScale } from './Pinned';
import { usePalette, type Tone } from './surface';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** The serif face that ends a headline. */
  accent?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  accent,
  centered,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const pinnedScale = useMostTextScale();
  const mostScale = props.maxFontSizeMultiplier ?? pinnedScale;
  const words = Children.toArray(props.children).filter((child) => typeof child === 'string');
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={mostScale}
      style={[
        typeStyle(variant, scriptOf(words.join('')), {
          isAccent: accent,
          mostScale,
        }),
        // Without `minWidth`, a browser lets one long word push its neighbours off the screen.
        { color: palette[tone], minWidth: 0 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
