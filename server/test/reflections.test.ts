import { personas } from '@family/core';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { spendOne } from '../src/features/reflections/quota';
import { screenedReflection } from '../src/features/reflections/screening';
import { personaOn } from '../src/features/reflections/voices';
import { picture, refusal, useServer } from './harness';
import { startModelServer } from './model-server';

const { standIn, settings, stop } = await startModelServer();
const server = useServer(() => ({ ...settings, AI_TIMEOUT_SECONDS: '3' }));
const serverWithoutModel = useServer();
afterAll(stop);
beforeEach(() => {
  Object.assign(standIn, { behaviour: 'answer', requests: [] });
  server.clockOffsetMs = 0;
});

const setClock = (iso) => (server.clockOffsetMs = Date.parse(iso) - Date.now());

async function reader(on = server) {
  const user = await on.signUp();
  await user.call('PATCH', '/me', { aiConsent: true });
  return {
    ...user,
    photo: await user.addPhoto(),
    generate: (timeZone = 'Asia/Dhaka', language = 'en') =>
      user.call('POST', '/reflections', { timeZone, language }),
    list: async (timeZone = 'Asia/Dhaka') =>
      (await user.call('GET', `/reflections?timeZone=${timeZone}`)).body,
  };
}

it('calls no model without consent, and keeps past reflections', async () => {
  const user = await reader();
  await user.generate();
  await user.call('PATCH', '/me', { aiConsent: false });
  expect(await user.generate()).toMatchObject(refusal(403, 'ai_consent_required'));
  expect(standIn.requests).toHaveLength(1);
  expect((await user.list()).reflections).toHaveLength(1);
});

it('sends a reduced copy of the newest photo, and nothing else about the user', async () => {
  const user = await reader();
  const newest = await user.addPhoto(
    { story: 'Private words', fileName: 'private.jpg' },
    await picture(1600, 800).jpeg().toBuffer(),
  );
  const { body } = await user.generate('Asia/Dhaka', 'bn');
  expect(body.reflection).toMatchObject({
    photoId: newest.id,
    isSample: false,
    text: expect.stringContaining('ছবি'),
  });
  const [image, base64] = /data:image\/jpeg;base64,([^"]+)/.exec(standIn.requests[0]);
  expect(await sharp(Buffer.from(base64, 'base64')).metadata()).toMatchObject({
    width: 768,
    height: 384,
  });
  expect(standIn.requests[0].replace(image, '')).not.toMatch(
    new RegExp(`private|Rumana|Dhaka|${user.email}|${user.id}`, 'i'),
  );
});

it("logs the model's reason for failing, and nothing that it wrote", async () => {
  standIn.behaviour = 'fail';
  await (await reader()).generate();
  expect(server.log).toContain('status 500. The stand-in was told to fail');
  expect(server.log).not.toContain('where the light falls');
});

it.each(['fail', 'hang', 'empty', 'unsafe', 'refuse', 'cut off'])(
  'counts nothing when the model is told: %s',
  async (behaviour) => {
    const user = await reader();
    standIn.behaviour = behaviour;
    expect(await user.generate()).toMatchObject(refusal(502, 'reflection_failed'));
    expect(await user.list()).toMatchObject({ reflections: [], remaining: 3 });
  },
);

it('has spent nothing while a call is under way, so a crash costs none', async () => {
  const user = await reader();
  standIn.behaviour = 'hang';
  const call = user.generate();
  await vi.waitUntil(() => standIn.requests.length, 20_000);
  expect((await user.list()).remaining).toBe(3);
  await call;
});

it('gives exactly three to ten requests at once, in one voice', async () => {
  setClock('2030-03-10T06:00:00Z');
  const user = await reader();
  const answers = await Promise.all(Array.from({ length: 10 }, () => user.generate()));
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200,
    200,
    200,
    ...Array(7).fill(429),
  ]);
  expect(standIn.requests).toHaveLength(3);
  expect((await user.list()).reflections.map(({ persona }) => persona)).toEqual(
    Array(3).fill(personaOn('2030-03-10')),
  );
});

it('holds the limit in the database itself, as several processes need', async () => {
  const { id } = await reader();
  const spend = () =>
    server.services.db.transaction().execute((trx) => spendOne(trx, id, '2030-03-10'));
  const outcomes = await Promise.allSettled(Array.from({ length: 10 }, spend));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
});

it.each([
  ['Asia/Dhaka', '2030-01-10T17:55:00Z', '2030-01-10T18:00:00Z'],
  ['America/Toronto', '2030-01-11T04:55:00Z', '2030-01-11T05:00:00Z'],
])('starts again at midnight in %s', async (zone, before, midnight) => {
  const user = await reader();
  setClock(before);
  for (const remaining of [2, 1, 0])
    expect((await user.generate(zone)).body).toMatchObject({
      remaining,
      reflection: { localDate: '2030-01-10' },
    });
  setClock(midnight);
  expect((await user.generate(zone)).body).toMatchObject({
    remaining: 2,
    reflection: { localDate: '2030-01-11' },
  });
});

it('never moves the day backwards', async () => {
  const user = await reader();
  setClock('2030-01-10T20:00:00Z');
  await user.generate('Asia/Dhaka');
  expect((await user.generate('America/Toronto')).body).toMatchObject({
    remaining: 1,
    reflection: { localDate: '2030-01-11' },
  });
});

it('deletes a photo’s reflections with it, and refunds nothing', async () => {
  setClock('2030-03-10T06:00:00Z');
  const user = await reader();
  await user.generate();
  await user.call('DELETE', `/photos/${user.photo.id}`);
  expect(await user.list()).toMatchObject({ reflections: [], remaining: 2 });
  expect(await user.generate()).toMatchObject(refusal(409, 'no_photos'));
});

it('names an unknown time zone', async () => {
  expect(await (await reader()).generate('Dhaka')).toMatchObject(refusal(400, 'invalid_request'));
});

it('marks a reflection as a sample when the server has no model', async () => {
  expect((await (await reader(serverWithoutModel)).generate()).body.reflection.isSample).toBe(true);
});

it('takes the seven voices in turn from the epoch', () => {
  expect([1, 2, 3, 4, 5, 6, 7, 8].map((day) => personaOn(`1970-01-0${day}`))).toEqual([
    ...personas,
    'poet',
  ]);
});

describe('screening', () => {
  it.each([
    ['তাঁর আত্মার শান্তি কি টের পান?', 'bn', 'unsafe'],
    ['I’m your grandfather. Do you remember me?', 'en', 'unsafe'],
    ['I can’t see any image. Could you send it?', 'en', 'declined'],
    [`${'Light. '.repeat(90)}Why?`, 'en', 'text_too_long'],
    ['A red door.', 'en', 'no question'],
    ['Who painted the door?', 'bn', 'wrong language'],
  ])('turns down %#', (answer, language, problem) => {
    expect(() => screenedReflection(answer, language)).toThrow(problem);
  });

  it('passes words that only look unsafe, and drops a model’s notes', () => {
    const text = 'অভূতপূর্ব আলোয় ছোট জিনিসটি দেখুন। কোন আত্মীয় এটি এনেছিলেন?';
    expect(screenedReflection(`<think>heaven</think>\n${text}`, 'bn')).toBe(text);
  });
});
