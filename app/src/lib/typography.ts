/** The type scale. The face follows the text's own script, whatever the app's language. */

import type { TextStyle } from 'react-native';

import { fontFamily, type Face, type Script } from './fonts';
import { scaled } from './text-scale';

interface Step {
  face: Face;
  size: number;
  line: number;
  tracking?: number;
}

const scale = {
  hero: { face: 'bold', size: 42, line: 48, tracking: -1.2 },
  display: { face: 'bold', size: 34, line: 41, tracking: -0.8 },
  headline: { face: 'bold', size: 28, line: 34, tracking: -0.5 },
  title: { face: 'bold', size: 22, line: 28, tracking: -0.3 },
  heading: { face: 'semibold', size: 17, line: 22 },
  strong: { face: 'semibold', size: 16, line: 22 },
  reading: { face: 'regular', size: 17, line: 26 },
  body: { face: 'regular', size: 16, line: 23 },
  small: { face: 'regular', size: 14, line: 20 },
  smallStrong: { face: 'semibold', size: 14, line: 20 },
  caption: { face: 'regular', size: 13, line: 18 },
  tab: { face: 'semibold', size: 12, line: 16 },
  label: { face: 'semibold', size: 12, line: 16, tracking: 1.2 },
} satisfies Record<string, Step>;

export type TextVariant = keyof typeof scale;

const LARGE_TYPE = 22;
const ACCENT_GROWTH = 2;

export function scriptOf(text: string): Script {
  return /[\u0980-\u09ff]/.test(text) ? 'bengali' : 'latin';
}

/** Bengali stacks marks above and below: it needs taller lines, and tracking breaks its joins. */
function inBengali({ face, size }: Step): Step {
  const isLarge = size >= LARGE_TYPE;
  const fitted = isLarge ? Math.round(size * 0.9) : Math.max(size, 13);
  return { face, size: fitted, line: Math.round(fitted * (isLarge ? 1.45 : 1.6)), tracking: 0 };
}

function inLatin(step: Step, isAccent: boolean): Step {
  return isAccent ? { ...step, size: step.size + ACCENT_GROWTH, tracking: 0 } : step;
}

export function typeStyle(
  variant: TextVariant,
  script: Script,
  { isAccent = false, mostScale }: { isAccent?: boolean; mostScale?: number | null } = {},
): TextStyle {
  const isLatin = script === 'latin';
  const step = isLatin ? inLatin(scale[variant], isAccent) : inBengali(scale[variant]);
  return {
    fontFamily: fontFamily(isAccent ? 'accent' : step.face, script),
    fontSize: scaled(step.size, mostScale),
    lineHeight: scaled(step.line, mostScale),
    letterSpacing: step.tracking,
    textTransform: isLatin && variant === 'label' ? 'uppercase' : undefined,
  };
}
