import type * as Phone from './keep-app';

/** Rejects while the server cannot be reached. */
export const keepApp: typeof Phone.keepApp = async () => {
  // A plain-http address has no service workers.
  if (!('serviceWorker' in navigator)) return;
  await navigator.serviceWorker.register('/app/service-worker.js');
  // Otherwise a browser that runs short of room may drop drafts and unsent photos.
  void navigator.storage.persist();
};
