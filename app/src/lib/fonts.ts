import { withFallbacks, type Family } from '@/platform/font-files';

export type Face = 'regular' | 'semibold' | 'bold' | 'accent';
export type Script = 'latin' | 'bengali';

const families: Record<Script, Record<Face, Family>> = {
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
  return withFallbacks(families[script][face]);
}
