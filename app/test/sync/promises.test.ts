/** The product's three promises, under dropped requests, lost replies, server errors and kills. */

import { partialDate } from '@family/core';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';

import { http } from '@/lib/http';

import { newDevice, signUp, storedPhotos, withServer } from './device';

withServer();

const faults = fc.array(fc.constantFrom('dropped', 'reply lost', 'server error', null), {
  maxLength: 4,
});
const mishap = fc.oneof(
  fc.record({ act: fc.constant('fail'), faults }),
  fc.record({ act: fc.constant('kill'), writesLeft: fc.nat(2) }),
  fc.record({ act: fc.constant('link'), online: fc.boolean() }),
  fc.record({ act: fc.constant('refresh') }),
);

async function suffer(device, step) {
  if (step.act === 'fail') device.faults.push(...step.faults);
  if (step.act === 'link') device.setOnline(step.online);
  if (step.act === 'refresh') await device.library.refresh();
  if (step.act === 'kill') await device.kill(step.writesLeft).then(() => device.launch());
}

it('stores every picked photo once, or finds it already there', async () => {
  const pick = fc.record({ act: fc.constant('pick'), file: fc.nat(6) });
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(pick, mishap), { minLength: 8, maxLength: 24 }),
      async (steps) => {
        await signUp();
        const device = await newDevice();
        const picked = [];
        for (const step of steps) {
          if (step.act === 'pick') await device.pick(picked[picked.push(`${step.file}.jpg`) - 1]);
          else await suffer(device, step);
        }
        await device.settle();

        const stored = await storedPhotos();
        expect(stored.map(({ fileName }) => fileName).sort()).toEqual([...new Set(picked)].sort());
        expect([...device.state.byId.keys()].sort()).toEqual(stored.map(({ id }) => id).sort());
        expect(device.state.receipts).toHaveLength(picked.length);
        expect(device.state.receipts.filter(({ outcome }) => outcome === 'added')).toHaveLength(
          stored.length,
        );
        await device.kill(Infinity).then(() => device.launch());
        expect(device.files.size).toBe(0);
        await device.kill();
      },
    ),
    { seed: 1971, numRuns: 30 },
  );
});

it('keeps every text saved on two devices as the story, an earlier version or a conflict', async () => {
  const action = fc.oneof(
    fc.record({ act: fc.constantFrom('write', 'write', 'settle a conflict') }),
    mishap,
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(1), action), { minLength: 8, maxLength: 20 }),
      async (steps) => {
        await signUp();
        const devices = [await newDevice(), await newDevice()];
        // Both import the same file, so one of them also has to follow its twin.
        for (const device of devices) await device.pick('wedding.jpg');
        const saved = [];
        for (const [index, step] of steps) {
          const device = devices[index];
          const [photo] = device.state.photos;
          if (step.act === 'write' || step.act === 'settle a conflict') {
            const settles = step.act === 'write' ? [] : photo.storyConflicts.map(({ id }) => id);
            const text = `স্মৃতি ${saved.length}`;
            expect(await device.write(photo.id, text, settles)).toBe(true);
            saved.push(text);
          } else await suffer(device, step);
        }
        for (const device of [...devices, ...devices]) await device.settle();

        const [photo] = await storedPhotos();
        const { versions } = (await http.get(`/photos/${photo.id}/story-versions`)).data;
        const kept = [
          photo.story,
          ...[...versions, ...photo.storyConflicts].map(({ text }) => text),
        ];
        expect(kept).toEqual(expect.arrayContaining(saved));
        for (const device of devices) {
          expect(device.state.photos).toMatchObject([
            { story: photo.story, storyConflicts: photo.storyConflicts },
          ]);
          await device.kill();
        }
      },
    ),
    { seed: 1952, numRuns: 40 },
  );
});

it('never moves a date through edit, sync and restart, whatever the time zone', async () => {
  onTestFinished(() => void vi.unstubAllEnvs());
  await signUp();
  const [here, abroad] = [await newDevice(), await newDevice()];
  const photoId = await here.pick('print.jpg');
  const [year, month, day] = [
    [1850, 2024],
    [1, 12],
    [1, 28],
  ].map(([min, max]) => fc.integer({ min, max }));
  const parts = fc.oneof(
    fc.record({ year }),
    fc.record({ year, month }),
    fc.record({ year, month, day }),
  );
  const zone = fc.constantFrom('America/Toronto', 'Asia/Dhaka', 'UTC');
  await fc.assert(
    fc.asyncProperty(
      parts.map(partialDate),
      zone,
      zone,
      faults,
      async (date, editedIn, readIn, linkFaults) => {
        vi.stubEnv('TZ', editedIn);
        here.faults = [...linkFaults];
        await here.date(photoId, date);
        await here.kill().then(() => here.launch());
        await here.settle();
        vi.stubEnv('TZ', readIn);
        await abroad.settle();
        await abroad.kill().then(() => abroad.launch({ online: false }));
        for (const device of [here, abroad])
          expect(device.photo(photoId).shown).toMatchObject(date);
      },
    ),
    {
      seed: 1947,
      numRuns: 40,
      examples: [
        [partialDate({ year: 1970, month: 1, day: 1 }), 'Asia/Dhaka', 'America/Toronto', []],
      ],
    },
  );
});
