/** The one place where an account opens on this device, closes, and is wiped from it. */

import { endSession, markWiped, restoreSession, useSession } from '@/features/auth';
import { closeCampfires, openCampfires, wipeCampfires } from '@/features/campfires';
import { runImports, wipeImports } from '@/features/importing';
import { closeLibrary, openLibrary, wipeLibrary } from '@/features/library';
import { onUnauthorized } from '@/lib/http';
import { queryClient } from '@/lib/query-client';
import { removeSavedArchive } from '@/platform/save-archive';
import { forgetImages } from '@/platform/server-images';
import { tokenStore } from '@/platform/token';

async function open(userId: string): Promise<void> {
  openLibrary(userId);
  await openCampfires(userId);
}

/** Stops all work for the account, and keeps what it has stored, but for its images. */
async function close(): Promise<void> {
  const campfiresClosed = closeCampfires();
  queryClient.clear();
  await Promise.all([closeLibrary(), campfiresClosed, forgetImages()]);
}

async function wipe(userId: string): Promise<void> {
  await wipeLibrary(userId);
  await wipeCampfires(userId);
  await wipeImports(userId);
  await forgetImages();
  removeSavedArchive();
  await markWiped(userId);
}

/** Follows the session from launch on. Resolves once the stored account, if any, is open. */
export async function followAccount(): Promise<void> {
  // Steps take turns, so that a quick sign-in cannot open what is still being wiped.
  let steps = Promise.resolve();
  const inTurn = (step: () => void | Promise<void>): void => {
    steps = steps.then(step).catch(console.error);
  };

  runImports();
  useSession.subscribe(({ user, wipesOwed }, before) => {
    if (user?.id === before.user?.id && wipesOwed.length <= before.wipesOwed.length) return;
    if (before.user) inTurn(close);
    wipesOwed.forEach((userId) => inTurn(() => wipe(userId)));
    if (!user) return;
    // A wipe that failed must not be tried again later, on the work that its owner does now.
    if (wipesOwed.includes(user.id)) inTurn(() => markWiped(user.id));
    inTurn(() => open(user.id));
  });
  onUnauthorized((code) => void endSession(code === 'account_deleted' ? 'deleted' : 'expired'));
  tokenStore.watch?.(() => void restoreSession());

  await restoreSession();
  await steps;
}
