/** The album: one page with no script, which needs nothing but the JPEGs beside it. */

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { Language, PartialDate, Precision } from '@family/core';

import type { ExportedPhoto } from './library-pages';

const WORDS = {
  en: {
    locale: 'en-GB',
    title: 'Family photos and stories',
    empty: 'No photos yet',
    photo: 'Photo',
    undated: 'No date yet',
    unconfirmed: 'date not confirmed',
    missing: 'This photo’s file could not be found on the server.',
    otherTelling: 'Also written for this photo',
  },
  bn: {
    locale: 'bn-BD',
    title: 'পরিবারের ছবি ও গল্প',
    empty: 'এখনো কোনো ছবি নেই',
    photo: 'ছবি',
    undated: 'তারিখ দেওয়া হয়নি',
    unconfirmed: 'তারিখ নিশ্চিত নয়',
    missing: 'এই ছবির ফাইলটি সার্ভারে পাওয়া যায়নি।',
    otherTelling: 'এই ছবির জন্য আরও লেখা হয়েছিল',
  },
} satisfies Record<Language, object>;

type Words = (typeof WORDS)[Language];
type DateWriter = (date: PartialDate) => string;

/** It goes inside the page, since the computer that prints it may have no Bangla type. */
const BANGLA_FONT = createRequire(import.meta.url).resolve(
  '@fontsource/tiro-bangla/files/tiro-bangla-bengali-400-normal.woff2',
);

const STYLE = `
body { max-width: 42rem; margin: 0 auto; padding: 2rem 1.25rem; color: #1c1b19; background: #fff;
  font: 1.125rem/1.7 Georgia, 'Album Bangla', serif; }
h1, h2 { font-weight: normal; break-after: avoid; }
h1 { font-size: 2.25rem; line-height: 1.3; margin: 1rem 0 0; }
h2 { font-size: 1.6rem; margin: 3rem 0 1.5rem; border-bottom: 1px solid #ccc; }
article { margin-bottom: 3rem; }
figure { margin: 0; break-inside: avoid; }
figure + p { break-before: avoid; }
img { display: block; width: 100%; height: auto; max-height: 80vh; object-fit: contain; object-position: left; }
figcaption, small { color: #5c5953; font-size: 0.95rem; margin-top: 0.5rem; }
p { margin: 0.5rem 0; white-space: pre-wrap; overflow-wrap: anywhere; orphans: 2; widows: 2; }
@page { margin: 18mm; }
@media print {
  body { max-width: none; padding: 0; font-size: 12pt; }
  h2 { margin: 0 0 4mm; }
  h1, article { margin: 0 0 7mm; break-inside: avoid; }
  img { max-height: 92mm; }
}`;

const escaped = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Written and read in UTC, so that no zone can move the day. */
function dateWriter(locale: string): DateWriter {
  const formatOf = (parts: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...parts, year: 'numeric', timeZone: 'UTC' });
  const formats: Record<Precision, Intl.DateTimeFormat> = {
    year: formatOf({}),
    month: formatOf({ month: 'long' }),
    day: formatOf({ month: 'long', day: 'numeric' }),
  };
  return ({ date, precision }) => formats[precision].format(Date.parse(date));
}

function article(photo: ExportedPhoto, words: Words, writeDate: DateWriter): string {
  const { date, file, width, height, story, storyConflicts } = photo;
  const caption = date
    ? writeDate(date) + (photo.needsDate ? ` · ${words.unconfirmed}` : '')
    : words.undated;
  const image = file
    ? `<img src="${encodeURI(file)}" width="${width}" height="${height}" alt="${words.photo}" loading="lazy">`
    : `<small>${words.missing}</small>`;
  const paragraph = (text: string): string => `<p dir="auto">${escaped(text)}</p>`;
  const others = storyConflicts.map(
    ({ text }) => `<small>${words.otherTelling}</small>${paragraph(text)}`,
  );
  return `<article><figure>${image}<figcaption>${caption}</figcaption></figure>${story ? paragraph(story) : ''}${others.join('')}</article>\n`;
}

export async function* albumPage(
  pages: AsyncIterable<ExportedPhoto[]>,
  language: Language,
): AsyncGenerator<string> {
  const words = WORDS[language];
  const writeDate = dateWriter(words.locale);
  const font = await readFile(BANGLA_FONT, 'base64');
  yield `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${words.title}</title>
<style>
@font-face { font-family: 'Album Bangla'; src: url(data:font/woff2;base64,${font}); }${STYLE}
</style>
</head>
<body>
<main>
<h1>${words.title}</h1>
`;
  let lastHeading: string | undefined;
  for await (const page of pages) {
    for (const photo of page) {
      const heading = photo.date ? writeDate({ ...photo.date, precision: 'year' }) : words.undated;
      yield (
        (heading === lastHeading ? '' : `<h2>${heading}</h2>\n`) + article(photo, words, writeDate)
      );
      lastHeading = heading;
    }
  }
  yield `${lastHeading ? '' : `<p>${words.empty}</p>\n`}</main>\n</body>\n</html>\n`;
}
