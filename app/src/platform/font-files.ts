import { loadAsync } from 'expo-font';

import { fontSources } from './font-sources';

export type Family = keyof typeof fontSources;

export const withFallbacks = (family: Family): string => family;

/** Resolves once text can be drawn. */
export const registerFonts = (): Promise<void> => loadAsync(fontSources);

/** A phone has them built in. */
export const fetchFonts = async (): Promise<void> => undefined;
