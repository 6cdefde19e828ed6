import { feedCaughtUp, feedPageArrived, feedRestarted } from '../outbox/answers';
import type { SyncPorts } from './ports';

/** The first page is small, so that a new device has something to show soon. */
const FIRST_PAGE = 200;
const LATER_PAGE = 2000;

export async function pullFeed({ tables, api, stamp, commit }: SyncPorts): Promise<void> {
  for (let limit = FIRST_PAGE, more = true; more; limit = LATER_PAGE) {
    const page = await api.feed(tables.marks.get('cursor')?.toString(), limit);
    if (page.restarted) await commit(feedRestarted(tables));
    await commit(feedPageArrived(tables, stamp, page));
    more = page.more;
  }
  await commit(feedCaughtUp(tables, stamp));
}
