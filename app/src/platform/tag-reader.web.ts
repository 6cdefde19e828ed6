import type * as Phone from './tag-reader';

/** Rejects while the server cannot be reached. */
export const loadTagReader: typeof Phone.loadTagReader = () => import('@family/core/file-facts');
