import type { Campfire, EntryPage } from '@family/core/contract';
import type { Locator, Page } from '@playwright/test';

import type { Account, Api, Credentials } from './api';
import { signIn } from './browser';
import { press, type } from './screens';

interface Lit extends Campfire {
  post(text: string, author?: Api, photoId?: string): Promise<unknown>;
  /** The text of every entry that the server holds. */
  texts(): Promise<string[]>;
}

/** Lights "Grandfather" through the API, and has the guests join it. */
export async function light(api: Api, ...guests: Account[]): Promise<Lit> {
  const campfire = await api.call<Campfire>('POST', '/campfires', {
    title: 'Grandfather',
    subjectType: 'person',
  });
  const { id, inviteCode } = campfire;
  for (const guest of guests) await guest.api.call('POST', '/campfires/join', { code: inviteCode });
  return {
    ...campfire,
    post: (text, author = api, photoId) =>
      author.call('POST', '/entries', { campfireId: id, kind: 'memory', text, photoId }),
    async texts() {
      const { entries } = await api.call<EntryPage>('GET', `/campfires/${id}/entries`);
      return entries.map(({ text }) => text);
    },
  };
}

export const entries = (page: Page): Locator => page.getByTestId('entry');

/** Signs in, and opens the account's only campfire. */
export async function openCampfire(page: Page, credentials: Credentials): Promise<void> {
  await signIn(page, credentials, 'campfires');
  await press(page, 'campfire');
}

export async function write(page: Page, text: string): Promise<void> {
  await type(page, 'entry-input', text);
  await press(page, 'send-entry');
}
