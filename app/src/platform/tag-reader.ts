/** The tag reader is large, so it is loaded only once an account is open. */

import type * as FileFacts from '@family/core/file-facts';

export type TagReader = typeof FileFacts;

export const loadTagReader = async (): Promise<TagReader> => require('@family/core/file-facts');
