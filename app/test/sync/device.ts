/** The app's real library on a stand-in phone, talking to a real server over a link that can fail. */

import { createHash, randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';

import { photosApi } from '@/features/library/api/photos-api';
import { createLibrary } from '@/features/library/library';
import * as edits from '@/features/library/outbox/edits';
import { addUploads, updateUpload } from '@/features/library/outbox/uploads';
import { closedState } from '@/features/library/store/library-state';
import { http, setBearerToken } from '@/lib/http';
import { pagedRecords } from '@/lib/paged-records';

import { startServer } from '../../../e2e/support/server';
import { phoneStorage } from './phone-storage';

export type Fault = 'dropped' | 'reply lost' | 'server error';

const jpeg = await sharp({ create: { width: 48, height: 32, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();
const noFacts = {
  fileDate: null,
  needsDate: true,
  takenAt: null,
  takenAtPrecision: null,
  caption: null,
};

export function withServer() {
  let server;
  beforeAll(async () => {
    server = await startServer();
    http.defaults.baseURL = server.url;
    http.defaults.proxy = false;
  }, 60_000);
  afterAll(() => server.dispose());
  return () => server;
}

export async function signUp() {
  const { data } = await http.post('/auth/signup', {
    email: `${randomUUID()}@example.com`,
    password: 'long enough',
    displayName: 'Test',
  });
  setBearerToken(data.token);
}

export const storedPhotos = async () =>
  (await http.get('/photos', { params: { limit: 2000 } })).data.photos;

export async function newDevice(
  storage = phoneStorage(),
  serverApi = photosApi(new AbortController().signal),
) {
  const files = new Map<string, Blob>();
  const staged = {
    keep: async (name, image) => void files.set(name, image),
    formPart: async (name) => files.get(name) ?? null,
    preview: async () => null,
    names: async () => [...files.keys()],
    remove: async (names) => names.forEach((name) => files.delete(name)),
  };
  const travelling = new Set();
  let launch;

  function overBadLink(name, call) {
    return async (...args) => {
      const fault = device.faults.shift();
      if (fault === 'dropped') throw new Error('Network Error');
      if (fault === 'server error')
        throw { isAxiosError: true, response: { status: 500, data: { code: 'internal' } } };
      if (name === 'upload') device.uploadsSent++;
      const answer = call(...args);
      travelling.add(answer);
      await answer.catch(() => undefined);
      travelling.delete(answer);
      if (fault === 'reply lost') throw new Error('timeout');
      return answer;
    };
  }

  const device = {
    files,
    faults: [] as (Fault | null)[],
    uploadsSent: 0,
    state: closedState(),
    library: undefined,

    async launch({ online = true } = {}) {
      const state = (device.state = closedState());
      launch = storage.connect();
      device.library = createLibrary({
        records: pagedRecords(launch, 'account'),
        staged,
        api: Object.fromEntries(
          Object.entries(serverApi).map(([name, call]) => [name, overBadLink(name, call)]),
        ),
        now: Date.now,
        newId: randomUUID,
        publish: (changed) => Object.assign(state, changed),
      });
      device.library.permit({ online, isSender: true, uploadsAllowed: true });
      await device.library.opened;
    },

    /** No flush: only `writesLeft` more writes reach the disk. */
    async kill(writesLeft = 0) {
      launch.writesLeft = writesLeft;
      await device.library.close();
      await device.arrivals();
    },

    arrivals: () => Promise.allSettled(travelling),
    setOnline: (online) => device.library.permit({ online }),

    async pick(fileName, facts = {}) {
      const photoId = randomUUID();
      const picked = { photoId, batchId: 'batch', fileName, albumName: null, source: null };
      await device.library.change((_, stamp) =>
        addUploads(stamp, [picked], { addedAt: new Date().toISOString(), addedOn: '2024-06-15' }),
      );
      await staged.keep(photoId, new Blob([jpeg], { type: 'image/jpeg' }));
      const sourceHash = createHash('sha256').update(fileName).digest('hex');
      await device.library.change((tables) =>
        updateUpload(tables, photoId, {
          facts: { ...noFacts, ...facts },
          sourceHash,
          staged: { width: 48, height: 32 },
        }),
      );
      return photoId;
    },

    photo: (photoId) => device.state.byId.get(photoId),

    write(photoId, text, settles = []) {
      const { story, storyRevision: revision } = device.photo(photoId);
      return device.library.change((tables, stamp) =>
        edits.saveStory(tables, stamp, { photoId, text, base: { story, revision }, settles }),
      );
    },
    date: (photoId, date, replaces = undefined) =>
      device.library.change((tables, stamp) =>
        edits.setDates(tables, stamp, [{ photoId, date, replaces }]),
      ),
    remove: (photoId) =>
      device.library.change((tables, stamp) => edits.deletePhotos(tables, stamp, [photoId])),

    /** Mends the link, and syncs until only `parked` changes are left. */
    async settle(parked = 0) {
      device.faults = [];
      await vi.waitUntil(
        async () => {
          device.setOnline(true);
          await device.library.refresh();
          return device.state.uploads.length + device.state.unsentEditCount <= parked;
        },
        { timeout: 20_000, interval: 10 },
      );
      await device.library.refresh();
    },
  };

  await device.launch();
  onTestFinished(() => device.kill());
  return device;
}
