/** A browser fetches a face when it first draws from it. */

import type * as Phone from './font-files';
import { fontSources } from './font-sources';

const faces = new Map<string, FontFace>();

/** Many computers have no Bengali face. Welcome always fetches the bold one, for its language switch. */
export const withFallbacks: typeof Phone.withFallbacks = (family) =>
  `${family}, system-ui, NotoSansBengali_700Bold, sans-serif`;

/** A browser never asks again for a face that failed, so a new one takes its place. */
export const registerFonts: typeof Phone.registerFonts = async () => {
  for (const [family, url] of Object.entries(fontSources)) {
    const earlier = faces.get(family);
    if (earlier && earlier.status !== 'error') continue;
    if (earlier) document.fonts.delete(earlier);
    const face = new FontFace(family, `url("${url}")`, { display: 'swap' });
    faces.set(family, face);
    document.fonts.add(face);
  }
};

/** Rejects while the server cannot be reached. */
export const fetchFonts: typeof Phone.fetchFonts = async () => {
  await registerFonts();
  await Promise.all([...faces.values()].map((face) => face.load()));
};
