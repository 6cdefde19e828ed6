/** The HTTP contract. The app imports only types from here, which keeps zod out of its bundle. */

export * from './accounts';
export * from './campfires';
export * from './export';
export * from './fields';
export * from './photos';
export * from './reflections';
