import { useWindowDimensions } from 'react-native';

import { size } from './tokens';

/** A laptop, or a tablet or phone on its side. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width > size.reading;
}
