/** A browser fetches the larger parts of the app when first needed, which fails while offline. */
export class PartUnreachable extends Error {}
