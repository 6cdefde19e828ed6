/** The product's closed sets of values, kept apart from zod so that the app need not load it. */

export const languages = ['en', 'bn'] as const;
export type Language = (typeof languages)[number];

export const subjectTypes = ['person', 'wedding', 'place', 'year', 'other'] as const;
export type SubjectType = (typeof subjectTypes)[number];

export const entryKinds = ['memory', 'message'] as const;
export type EntryKind = (typeof entryKinds)[number];

/** In the order that they take turns. */
export const personas = [
  'poet',
  'spirit',
  'elder',
  'child',
  'traveller',
  'gardener',
  'musician',
] as const;
export type Persona = (typeof personas)[number];
