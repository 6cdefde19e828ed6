/** The reader's text size. A phone scales text by itself; a browser leaves sizes in pixels alone. */

import { Platform, useWindowDimensions } from 'react-native';

const BROWSER_DEFAULT_SIZE = 16;

const browserScale =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_SIZE
    : 1;

/** A font size or line height, following the browser's font size setting up to `mostScale`. */
export function scaled(points: number, mostScale?: number | null): number {
  return points * Math.min(browserScale, mostScale ?? Infinity);
}

/** 2 when text is twice its usual size, for layouts that must make room for it. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * browserScale;
}
