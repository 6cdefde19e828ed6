import { randomBytes } from 'node:crypto';

import { createFormat1 } from './format-1';
import type { Db } from './tables';

/** Step N brings the data to format N. Add steps at the end, and never change a released one. */
const steps = [createFormat1];

/** Runs inside one transaction, so that a failed step leaves the data as it was. */
export async function migrate(trx: Db): Promise<void> {
  await trx.schema
    .createTable('installation')
    .ifNotExists()
    .addColumn('formatVersion', 'integer', (column) => column.notNull())
    .addColumn('epoch', 'text', (column) => column.notNull())
    .execute();
  const { formatVersion } =
    (await trx.selectFrom('installation').selectAll().executeTakeFirst()) ??
    (await trx
      .insertInto('installation')
      .values({ formatVersion: 0, epoch: randomBytes(8).toString('hex') })
      .returningAll()
      .executeTakeFirstOrThrow());

  if (formatVersion > steps.length) {
    throw new Error(
      `The data is in format ${formatVersion}, but this version reads up to format ${steps.length}. ` +
        'Nothing was changed. Install the newer version.',
    );
  }
  if (formatVersion === steps.length) return;
  for (const step of steps.slice(formatVersion)) await step(trx);
  await trx.updateTable('installation').set({ formatVersion: steps.length }).execute();
}
