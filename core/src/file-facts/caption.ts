import { limits } from '../limits';
import { isTooLong } from '../text/length';
import { storableStory } from '../text/storable';
import type { EmbeddedTags } from './embedded-tags';

/** What cameras, editors and encoders write where a caption belongs. */
const BOILERPLATE = [
  /^[^a-z\u00c0-\uffff]*$/i,
  /^(?:\S+ +){0,3}digital (?:still |video )?camera\b.{0,20}$/i,
  /^(?:sony dsc|samsung(?: csc| camera pictures)?|kodak.*camera|minolta dsc|exif[_ ]?(?:jpeg|image).*|jpeg|picture|photo|image|camera|scan(?:ned image)?|screenshot|untitled|default|unknown|undefined|null|none|n\/a|description|image ?description|my (?:beautiful )?picture)$/i,
  // The shooting modes of Huawei, Oppo and others.
  /^(?:cof|sdr|hdrp?l?|dav|mde|ptr|nor|edf|fbt|rpt|rbt|btf|bty|mmexport\d*|oz\w{1,6}|(?:r?hdr|smart|auto|raw)|oplus_\d+)$/i,
  /^(?:(?:created|processed|edited|made|scanned|compressed|optimized|shot) (?:with|by|using) (?:gimp|vsco|snapseed|picsart|camscanner|photoscan|jpeg|adobe|moldiv)|lead technologies|maker:.*date:|file written by adobe|creator: gd-jpeg)/i,
  /^(?:[a-z_]{1,6}[-_]?\d{3,}[\d_-]*|\S+\.(?:jpe?g|png|heic|tiff?|dng)|dcim[\\/\d].*|<.*>|\{.*\})$/is,
  /^(?:\w+ ?[:=] ?[^;\s]*; ?){2,}/,
];

function isRealCaption(caption: string, { make, model }: EmbeddedTags): boolean {
  const devices = [make, model, `${make} ${model}`].map((name) => name.trim().toLowerCase());
  return (
    !isTooLong(caption, limits.storyLength) &&
    !devices.includes(caption.toLowerCase()) &&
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
