import { confirm } from '@/components/confirm';
import { notify } from '@/components/notify';
import { deletePhotos, useLibrary } from '@/features/library';
import { isAnyShownInCampfire } from '@/lib/campfire-stake';
import { i18n } from '@/lib/i18n';

const storyOf = (photoId: string): string | null | undefined =>
  useLibrary.getState().byId.get(photoId)?.story;

/** Asks first, and says what goes with the photos. Resolves to whether they were deleted. */
export async function deleteAfterAsking(photoIds: readonly string[]): Promise<boolean> {
  const count = photoIds.length;
  const seenStories = photoIds.map(storyOf);
  const draftedIds = new Set(useLibrary.getState().drafts.map(({ photoId }) => photoId));
  const storyCount = photoIds.filter((id) => storyOf(id) || draftedIds.has(id)).length;
  const body = [i18n.t('timeline.deleteBody', { count })];
  if (count > 1 && storyCount > 0)
    body.push(i18n.t('timeline.deleteStories', { count: storyCount }));
  if (isAnyShownInCampfire(photoIds)) body.push(i18n.t('campfires.showsPhoto'));

  const isConfirmed = await confirm({
    title: i18n.t('timeline.deleteTitle', { count }),
    body: body.join(' '),
    action: i18n.t('common.delete'),
    danger: true,
  });
  if (!isConfirmed) return false;

  // A story that arrived while the question was open has not been seen.
  if (photoIds.some((id, index) => storyOf(id) && storyOf(id) !== seenStories[index])) {
    notify({ kind: 'error', title: i18n.t('timeline.deleteRefused') });
    return false;
  }
  const isDeleted = await deletePhotos(photoIds);
  if (!isDeleted) notify({ kind: 'error', title: i18n.t('timeline.notDeleted') });
  return isDeleted;
}
