import type { TextStyle } from 'react-native';

import { fontFamily } from '@/lib/fonts';
import { scaled } from '@/lib/text-scale';
import { color } from '@/lib/tokens';

/** One serif that draws both scripts, so the face never changes under the caret. */
export const storyType = {
  fontFamily: fontFamily('accent', 'bengali'),
  fontSize: scaled(19),
  lineHeight: scaled(31),
  color: color.ink,
} satisfies TextStyle;
