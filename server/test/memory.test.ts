/** What a refusal costs the built server, by the kernel's own count of its peak memory. */

import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';

import { limits } from '@family/core';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { picture, refusal, uploadForm } from './harness';
import { startProcesses } from './processes';

const MEGABYTE = 1024 ** 2;
const HEAD = '--cut\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
const megabyte = Buffer.alloc(MEGABYTE);

async function measuredServer() {
  const [running] = await startProcesses(1);
  const user = await running.client.signUp();
  await user.addPhoto();
  const peak = async () =>
    Number(
      /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${running.process().pid}/status`, 'utf8'))[1],
    ) / 1024;
  const atStart = await peak();

  /** Sends this much of a file, and then nothing more. */
  async function send(megabytes, headers = {}) {
    const call = request(`${running.url}/photos`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'multipart/form-data; boundary=cut',
        ...headers,
      },
    }).on('error', () => undefined);
    onTestFinished(() => void call.destroy());
    const answer = once(call, 'response').then(
      ([{ statusCode }]) => statusCode,
      () => undefined,
    );
    call.write(HEAD);
    for (let sent = 0; sent < megabytes; sent++) call.write(megabyte);
    return { call, answer };
  }
  return { running, user, send, megabytesGrown: async () => (await peak()) - atStart };
}

describe.runIf(process.platform === 'linux')('within a memory cap, the server refuses', () => {
  it('an image that claims 3.8 gigapixels', async () => {
    const { user, megabytesGrown } = await measuredServer();
    const jpeg = await picture().jpeg({ progressive: true }).toBuffer();
    jpeg.writeUInt32BE(0xf000f000, jpeg.indexOf(Buffer.from([0xff, 0xc2])) + 5);
    expect(await user.upload({}, jpeg)).toMatchObject(refusal(413, 'image_too_large'));
    expect(await megabytesGrown()).toBeLessThan(150);
  });

  it('a body of 500 MB that does not say its length, before it ends', async () => {
    const { send, megabytesGrown } = await measuredServer();
    const { answer } = await send(500);
    expect(await answer).toBe(413);
    expect(await megabytesGrown()).toBeLessThan(150);
  });

  it("one account's 50 stalled uploads, and has room again when they are cut", async () => {
    const { running, user, send, megabytesGrown } = await measuredServer();
    const headers = { 'content-length': limits.uploadBytes };
    const stalled = await Promise.all(Array.from({ length: 50 }, () => send(9, headers)));
    let refused = 0;
    for (const { answer } of stalled)
      void answer.then((status) => (refused += Number(status === 503)));
    await vi.waitUntil(() => refused === 46, { timeout: 40_000 });
    await (await running.client.signUp()).addPhoto();
    expect(await megabytesGrown()).toBeLessThan(250);

    for (const { call } of stalled) call.destroy();
    const large = () => user.call('POST', '/photos', uploadForm({}, Buffer.alloc(9 * MEGABYTE)));
    await vi.waitFor(async () => expect((await large()).body.code).toBe('not_a_jpeg'), 20_000);
  });
});
