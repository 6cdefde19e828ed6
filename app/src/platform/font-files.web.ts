/** The same faces as WOFF2, a file for each script. A browser fetches a file when it first draws from it. */

import ranges from '@fontsource/noto-sans-bengali/unicode.json';

import type * as Phone from './font-files';

/** Bengali comes last, so that it wins the joiners, which both scripts' ranges hold. */
const files: Record<Phone.Family, { latin: string; bengali?: string }> = {
  InstrumentSans_400Regular: {
    latin: require('@fontsource/instrument-sans/files/instrument-sans-latin-400-normal.woff2'),
  },
  InstrumentSans_600SemiBold: {
    latin: require('@fontsource/instrument-sans/files/instrument-sans-latin-600-normal.woff2'),
  },
  InstrumentSans_700Bold: {
    latin: require('@fontsource/instrument-sans/files/instrument-sans-latin-700-normal.woff2'),
  },
  InstrumentSerif_400Regular_Italic: {
    latin: require('@fontsource/instrument-serif/files/instrument-serif-latin-400-italic.woff2'),
  },
  NotoSansBengali_400Regular: {
    latin: require('@fontsource/noto-sans-bengali/files/noto-sans-bengali-latin-400-normal.woff2'),
    bengali: require('@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-400-normal.woff2'),
  },
  NotoSansBengali_700Bold: {
    latin: require('@fontsource/noto-sans-bengali/files/noto-sans-bengali-latin-700-normal.woff2'),
    bengali: require('@fontsource/noto-sans-bengali/files/noto-sans-bengali-bengali-700-normal.woff2'),
  },
  TiroBangla_400Regular: {
    latin: require('@fontsource/tiro-bangla/files/tiro-bangla-latin-400-normal.woff2'),
    bengali: require('@fontsource/tiro-bangla/files/tiro-bangla-bengali-400-normal.woff2'),
  },
};

const faces = new Map<string, FontFace>();

/** Many computers have no Bengali face. Welcome always fetches the bold one, for its language switch. */
export const withFallbacks: typeof Phone.withFallbacks = (family) =>
  `${family}, system-ui, NotoSansBengali_700Bold, sans-serif`;

/** A browser never asks again for a face that failed, so a new one takes its place. */
export const registerFonts: typeof Phone.registerFonts = async () => {
  for (const [family, scripts] of Object.entries(files)) {
    for (const [script, url] of Object.entries(scripts)) {
      const earlier = faces.get(url);
      if (earlier && earlier.status !== 'error') continue;
      if (earlier) document.fonts.delete(earlier);
      const unicodeRange = ranges[script as keyof typeof scripts];
      const face = new FontFace(family, `url("${url}")`, { display: 'swap', unicodeRange });
      faces.set(url, face);
      document.fonts.add(face);
    }
  }
};

/** Rejects while the server cannot be reached. */
export const fetchFonts: typeof Phone.fetchFonts = async () => {
  await registerFonts();
  await Promise.all([...faces.values()].map((face) => face.load()));
};
