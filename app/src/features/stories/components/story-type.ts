import type { TextStyle } from 'react-native';

import { fontFamily } from '@/lib/fonts';
import { color } from '@/lib/tokens';

/** One serif that draws both scripts, so the face never changes under the caret. */
export const storyType = {
  fontFamily: fontFamily('accent', 'bengali'),
  fontSize: 19,
  lineHeight: 31,
  color: color.ink,
} satisfies TextStyle;
