/** The bundled faces. Each weight is its own family, imported singly to keep the bundle small. */

import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';
import { InstrumentSerif_400Regular_Italic } from '@expo-google-fonts/instrument-serif/400Regular_Italic';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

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

export type Face = 'regular' | 'semibold' | 'bold' | 'accent';
export type Script = 'latin' | 'bengali';

const families: Record<Script, Record<Face, keyof typeof files>> = {
  latin: {
    regular: 'InstrumentSans_400Regular',
    semibold: 'InstrumentSans_600SemiBold',
    bold: 'InstrumentSans_700Bold',
    accent: 'InstrumentSerif_400Regular_Italic',
  },
  bengali: {
    regular: 'NotoSansBengali_400Regular',
    semibold: 'NotoSansBengali_700Bold',
    bold: 'NotoSansBengali_700Bold',
    accent: 'TiroBangla_400Regular',
  },
};

export function fontFamily(face: Face, script: Script): string {
  const family = families[script][face];
  return Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family;
}

export function loadFonts(): Promise<void> {
  const sources = Object.entries(files).map(
    ([family, uri]) => [family, { uri, display: FontDisplay.SWAP }] as const,
  );
  return loadAsync(Object.fromEntries(sources));
}
