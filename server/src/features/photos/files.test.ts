import { expect, it, vi } from 'vitest';

import { refusal, useServer } from '../../../test/harness';

const server = useServer();

it('clears an upload that never committed, and never a file merely for having no row', async () => {
  const { addPhoto, upload } = await server.signUp();
  await addPhoto();
  await server.services.media.put([{ key: 'unknown.jpg', bytes: Buffer.from('has no row') }]);
  const before = await server.files('media');

  // Both files get written, and then the request halts as if its process had died.
  const { media, jobs } = server.services;
  const { put } = media;
  let written = 0;
  let resume = () => {};
  const halt = new Promise<void>((resolve) => (resume = resolve));
  vi.spyOn(media, 'put').mockImplementation(async (files) => {
    await put(files);
    written += files.length;
    await halt;
  });
  const halted = upload();
  await vi.waitUntil(() => written === 2, { timeout: 20_000 });
  await jobs.runDue();
  expect(await server.files('media')).toHaveLength(before.length + 2);

  server.clockOffsetMs += 10 * 60_000;
  await jobs.runDue();
  expect(await server.files('media')).toEqual(before);

  // Were it only slow, it must not now commit a row whose files are gone.
  resume();
  expect(await halted).toMatchObject(refusal(503, 'unavailable'));
});
