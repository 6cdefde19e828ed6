import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { size as sizes } from '@/lib/tokens';

import { usePalette, type Tone } from './surface';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export const loadIcons = (): Promise<void> => Ionicons.loadFont();

/** Decoration only: the control round it carries the label. */
export function Icon({ name, size = sizes.icon, tone = 'primary', color }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette[tone]} aria-hidden />;
}
