/** Every limit that the app and the server both enforce. Lengths are in graphemes. */

const MEGABYTE = 1024 * 1024;

export const limits = {
  storyLength: 5000,
  entryLength: 2000,
  campfireTitleLength: 80,
  displayNameLength: 40,
  reflectionLength: 600,
  /** A backstop: one grapheme can hold any number of marks. */
  textBytes: 100 * 1024,
  passwordMinLength: 8,
  passwordMaxLength: 1024,
  fileNameLength: 255,
  pickedFileBytes: 100 * MEGABYTE,
  pickedFilePixels: 200_000_000,
  uploadBytes: 10 * MEGABYTE,
  uploadEdgePixels: 2048,
  photosPerAccount: 100_000,
  storyVersionsKept: 20,
  photosPerCall: 500,
  campfireMembers: 200,
  inviteCodeLength: 8,
  reflectionsPerDay: 3,
  reflectionsListed: 30,
  earliestYear: 1850,
} as const;
