/** A browser fetches the larger parts of the app when first needed, which fails while offline. */
export class PartUnreachable extends Error {}

export function onDemand<Part>(loading: Promise<Part>): Promise<Part> {
  return loading.catch((cause: unknown) => {
    throw new PartUnreachable('A part of the app could not be fetched', { cause });
  });
}
