/** What a photo file says about itself. Apart from the rest of core, as its tag reader is large. */

export { readOrientation } from './embedded-tags';
export * from './read-file-facts';
export * from './with-own-tags';
