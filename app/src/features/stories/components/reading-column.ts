import type { ViewStyle } from 'react-native';

import { size, space } from '@/lib/tokens';

export const readingColumn = {
  width: '100%',
  maxWidth: size.reading,
  alignSelf: 'center',
  paddingHorizontal: space.gutter,
} satisfies ViewStyle;
