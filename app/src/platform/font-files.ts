/** The bundled faces. Each weight is its own family, imported singly to keep the bundle small. */

import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { loadAsync } from 'expo-font';

const files = {
  InstrumentSans_400Regular,
  InstrumentSans_600SemiBold,
  InstrumentSans_700Bold,
  InstrumentSerif_400Regular_Italic,
  NotoSansBengali_400Regular,
  NotoSansBengali_700Bold,
  TiroBangla_400Regular:
    require('@expo-google-fonts/tiro-bangla/TiroBangla_400Regular.ttf') as number,
};

export type Family = keyof typeof files;

export const withFallbacks = (family: Family): string => family;

/** Resolves once text can be drawn. */
export const registerFonts = (): Promise<void> => loadAsync(files);

/** A phone has them built in. */
export const fetchFonts = async (): Promise<void> => undefined;
