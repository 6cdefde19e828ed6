import type { ErrorCode } from '@family/core';
import type { Photo } from '@family/core/contract';

/** An expected "no". The app words it from `code`; `message` is for people who call the API. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    /** The photo as it is stored, when a change made elsewhere is the cause. */
    readonly photo?: Photo,
  ) {
    super(message);
  }
}
