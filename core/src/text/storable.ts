import { isBlank } from './length';

const NUL = '\u0000';
const SURROGATE_PAIR_OR_HALF = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Text as every database gives it back: PostgreSQL refuses NUL, and UTF-8 has no half surrogates. */
export function storableText(text: string): string {
  return text
    .replaceAll(NUL, '')
    .replace(SURROGATE_PAIR_OR_HALF, (units) => (units.length === 2 ? units : '\ufffd'));
}

/** A story is kept as typed, and a blank one is no story. */
export function storableStory(text: string | null): string | null {
  const story = storableText(text ?? '');
  return isBlank(story) ? null : story;
}
