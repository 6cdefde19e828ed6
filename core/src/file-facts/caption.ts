import { limits } from '../limits';
import { isTooLong } from '../text/length';
import { storableStory } from '../text/storable';
import type { EmbeddedTags } from './embedded-tags';

/** What cameras, editors and encoders write where a caption belongs. */
const BOILERPLATE = [
  /^[^a-z\u00c0-\uffff]*$/i,
  /^(?:(?!(?:my|his|her|our|a|the|with) )\S+ +){0,3}digital ?(?:still ?|video )?(?:camera\b.{0,20}|imag(?:e|ing))$/i,
  /^(?:sony dsc|samsung(?: csc| camera pictures)?|kodak.*camera|minolta dsc|exif(?:[_ ]?(?:jpeg|image).*)?|applemark|binary comment|(?:back|front) camera|camera ?360|hdr|jpeg|picture|photo|image|camera|scan(?:ned image)?|screenshot|untitled|default|unknown|undefined|null|none|n\/a|description|image ?description|my (?:beautiful )?picture)$/i,
  // Shooting modes, where an editor has dropped the maker's name. Most have no vowel.
  /^(?:[b-df-hj-np-tv-z]{3,}|cof|dav|mde|nor|edf|oz\w{1,6}|mmexport\d*|smart|auto|raw|_\w+|(?:oplus|oppo|smacap)_\w+)$/,
  // Codes and packed data.
  /^(?=.*\d)[a-z\d+/=]{16,}$/i,
  /^(?:(?:image )?(?:processed|compressed|optimized) (?:with|by|using) |(?:created|edited|made|scanned|shot|photo) (?:with|by|using|on) (?:gimp|vsco|snapseed|picsart|camscanner|photoscan|adobe|moldiv|nokia|oneplus|square)|picsart$|autosave-file|intel\(r\)|lead technologies|maker:.*date:|file written by adobe|creator: gd-jpeg)/i,
  /^(?:[a-z_]{1,6}[-_]?\d{3,}[\d_-]*|\S+\.(?:jpe?g|png|heic|tiff?|dng|nef|cr[23]|arw)|dcim[\\/\d].*|<.*>|\{.*\})$/is,
  /^(?=.*(?:\d|null))(?:\w+ ?[:=] ?[^;\s]*; ?){2,}/s,
];

/** These makers write the shooting mode, one of hundreds of short codes, into every photo. */
const WRITES_MODE = /huawei|honor/i;
const MODE = /^[a-z_]+$/;

function isRealCaption(caption: string, { make, model }: EmbeddedTags): boolean {
  const devices = [make, model, `${make} ${model}`].map((name) => name.trim().toLowerCase());
  return (
    !isTooLong(caption, limits.storyLength) &&
    !devices.includes(caption.toLowerCase()) &&
    !(WRITES_MODE.test(make) && MODE.test(caption)) &&
    !BOILERPLATE.some((pattern) => pattern.test(caption))
  );
}

/** The first caption that a person wrote. */
export function realCaption(tags: EmbeddedTags): string | null {
  const captions = tags.captions.map(
    (caption) => storableStory(caption)?.replace(/\r\n?/g, '\n').trim() ?? '',
  );
  return captions.find((caption) => isRealCaption(caption, tags)) ?? null;
}
