/** The service worker. It holds the app's own files, and nothing of any account. */

import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));
// A phone's tabs are never all closed, which a new release would otherwise wait for.
void skipWaiting();
