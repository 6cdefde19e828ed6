import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

const hidden = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** In a browser a covered screen keeps its size and scroll, but leaves the keyboard's reach. */
export function HiddenWhenCovered({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  return <View style={[{ flex: 1 }, !isInFront && hidden]}>{children}</View>;
}
