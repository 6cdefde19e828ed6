import { randomUUID } from 'node:crypto';

import { limits } from '@family/core';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { picture, refusal, uploadForm, useServer } from '../../../test/harness';

const server = useServer();
afterEach(() => void vi.restoreAllMocks());

const jpeg = await picture(640, 480).jpeg().toBuffer();
const pixels = (bytes: Buffer) => sharp(bytes).raw().toBuffer();
const red = () => sharp({ create: { width: 60, height: 40, channels: 3, background: '#c81e1e' } });

async function storedAfter(file: Buffer) {
  const { addPhoto, call } = await server.signUp();
  const photo = await addPhoto({}, file);
  return { photo, full: await call('GET', photo.url), thumb: await call('GET', photo.thumbUrl) };
}

describe('the image', () => {
  it('is served privately, with a thumbnail', async () => {
    const { photo, full, thumb } = await storedAfter(jpeg);
    expect(photo).toMatchObject({ width: 640, height: 480, storyRevision: 0, needsDate: true });
    expect(full.headers.get('cache-control')).toBe('private, no-store');
    expect(await sharp(thumb.bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 427,
      height: 320,
    });
  });

  it.each([false, true])(
    'loses all metadata and no pixel (progressive: %s)',
    async (progressive) => {
      const tagged = await picture(640, 480)
        .withIccProfile('srgb')
        .withExif({ IFD0: { Artist: 'SECRET' }, IFD3: { GPSLatitude: '23/1 48/1 0/1' } })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SECRET</x:xmpmeta>')
        .jpeg({ progressive })
        .toBuffer();
      const comment = Buffer.from('\xff\xfe\x00\x08SECRET', 'latin1');
      const sent = Buffer.concat([
        tagged.subarray(0, -2),
        comment,
        tagged.subarray(-2),
        Buffer.from('SECRET trailer'),
      ]);

      const { full, thumb } = await storedAfter(sent);
      for (const { bytes } of [full, thumb]) {
        const { exif, xmp, icc } = await sharp(bytes).metadata();
        expect([exif, xmp, icc, bytes.includes('SECRET')]).toEqual([
          undefined,
          undefined,
          undefined,
          false,
        ]);
      }
      const original = await sharp(tagged, { ignoreIcc: true }).raw().toBuffer();
      expect((await pixels(full.bytes)).equals(original)).toBe(true);
    },
  );

  it('is turned upright when a tag held its orientation', async () => {
    const { photo, full } = await storedAfter(
      await red().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    expect(photo).toMatchObject({ width: 40, height: 60 });
    expect(await sharp(full.bytes).metadata()).toMatchObject({ width: 40, height: 60 });
  });

  it.each(['p3', 'cmyk'])('keeps its colours when it came as %s', async (profile) => {
    const { photo, full } = await storedAfter(
      await red().withIccProfile(profile).jpeg().toBuffer(),
    );
    expect(await sharp(full.bytes).metadata()).toMatchObject({ space: 'srgb', hasProfile: false });
    expect(Math.abs((await pixels(full.bytes))[0] - 200)).toBeLessThan(8);
    expect(thumbHashToAverageRGBA(Buffer.from(photo.thumbhash, 'base64')).r).toBeCloseTo(0.78, 1);
  });

  it('may be grey, or one pixel high', async () => {
    const { photo } = await storedAfter(
      await picture(2048, 1).toColourspace('b-w').jpeg().toBuffer(),
    );
    expect(photo).toMatchObject({ width: 2048, height: 1 });
  });
});

describe('a refused upload leaves no row or file', () => {
  function claimingHugeSize() {
    const bytes = Buffer.from(jpeg);
    bytes.writeUInt32BE(0xf000f000, bytes.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    return bytes;
  }
  function withBrokenMeta() {
    const form = uploadForm();
    form.set('meta', '{"id":');
    return form;
  }
  const file = (bytes: Buffer) => uploadForm({}, bytes);

  it.each([
    ['a PNG', 415, 'not_a_jpeg', async () => file(await picture().png().toBuffer())],
    ['an empty file', 415, 'not_a_jpeg', () => file(Buffer.alloc(0))],
    ['a cut file', 400, 'image_damaged', () => file(jpeg.subarray(0, 9000))],
    [
      'a gap',
      400,
      'image_damaged',
      () => file(Buffer.concat([jpeg.subarray(0, 9000), jpeg.subarray(-2)])),
    ],
    [
      '2,049 px',
      413,
      'image_too_large',
      async () => file(await picture(2049, 8).jpeg().toBuffer()),
    ],
    ['a huge claim', 413, 'image_too_large', () => file(claimingHugeSize())],
    ['a byte too many', 413, 'too_large', () => file(Buffer.alloc(limits.uploadBytes + 1))],
    ['far too many', 413, 'too_large', () => file(Buffer.alloc(limits.uploadBytes * 2))],
    ['broken meta', 400, 'invalid_request', withBrokenMeta],
    ['no form', 400, 'invalid_request', () => ({ id: randomUUID() })],
    ['a bad hash', 400, 'invalid_request', () => uploadForm({ sourceHash: 'abc' })],
    ['a long story', 400, 'text_too_long', () => uploadForm({ story: 'মু'.repeat(5001) })],
    ['a future date', 400, 'date_in_future', () => uploadForm({ takenAt: '2999-01-01' })],
  ])('%s gives %i %s', async (_, status, code, body) => {
    const { call } = await server.signUp();
    const before = await server.files('media');
    expect(await call('POST', '/photos', await body())).toMatchObject(refusal(status, code));
    expect((await call('GET', '/photos')).body.photos).toEqual([]);
    expect(await server.files('media')).toEqual(before);
  });

  it('when the disk is full, and works again once it is not', async () => {
    const { upload } = await server.signUp();
    const before = await server.files('media');
    vi.spyOn(server.services.media, 'put').mockRejectedValueOnce(
      Object.assign(new Error('full'), { code: 'ENOSPC' }),
    );
    const id = randomUUID();
    expect(await upload({ id })).toMatchObject(refusal(507, 'storage_full'));
    await server.services.jobs.runDue();
    expect(await server.files('media')).toEqual(before);
    expect((await upload({ id })).status).toBe(201);
  });

  it('at the cap, which holds for uploads sent at once', async () => {
    const { id, upload, call } = await server.signUp();
    const before = await server.files('media');
    await server.services.db
      .updateTable('users')
      .set({ photoCount: limits.photosPerAccount - 1 })
      .where('id', '=', id)
      .execute();
    const answers = await Promise.all([upload(), upload(), upload()]);
    expect(answers.map(({ body }) => body.code).sort()).toEqual([
      'library_full',
      'library_full',
      undefined,
    ]);
    await call('DELETE', `/photos/${answers.find(({ status }) => status === 201)!.body.id}`);
    await server.services.jobs.runDue();
    expect(await server.files('media')).toEqual(before);
    expect((await upload()).status).toBe(201);
  });
});

describe('duplicates', () => {
  it('get the stored photo, by id or by file, and change nothing', async () => {
    const { addPhoto, upload } = await server.signUp();
    const first = await addPhoto();
    for (const meta of [{ id: first.id }, { sourceHash: first.sourceHash.toUpperCase() }]) {
      expect(await upload({ ...meta, story: 'a caption' })).toMatchObject({
        status: 200,
        body: first,
      });
    }
  });

  it('are stored once when two devices send them at once', async () => {
    const { upload } = await server.signUp();
    const before = await server.files('media');
    const answers = await Promise.all([1, 2, 3].map(() => upload({ sourceHash: 'a'.repeat(64) })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
    await server.services.jobs.runDue();
    expect(await server.files('media')).toHaveLength(before.length + 2);
  });

  it('are never found across accounts', async () => {
    const [one, other] = [await server.signUp(), await server.signUp()];
    const { id, sourceHash, url } = await one.addPhoto({ story: 'mine' });
    expect(await other.addPhoto({ id, sourceHash })).toMatchObject({
      id,
      ownerId: other.id,
      story: null,
    });
    await other.call('DELETE', `/photos/${id}`);
    await server.services.jobs.runDue();
    expect((await one.call('GET', url)).status).toBe(200);
  });
});

describe('dates sent with an upload', () => {
  const camera = { date: '1998-03-14', precision: 'day', time: '10:00:00', source: 'camera' };

  it.each([
    [{ fileDate: camera }, { fileDate: camera, needsDate: false }],
    [
      { fileDate: camera, needsDate: true },
      { needsDate: true, fileDateDoubted: true },
    ],
    [{ fileDate: { ...camera, source: 'received' } }, { needsDate: true }],
    [
      { fileDate: { ...camera, date: '2999-01-01' }, needsDate: false },
      { fileDate: null, needsDate: true },
    ],
    [{ fileDate: { ...camera, date: '0000-00-00' } }, { fileDate: null, needsDate: true }],
    [{ fileDate: { ...camera, time: '24:61:00' } }, { fileDate: null, needsDate: true }],
    [
      { takenAt: '1970-06-15', takenAtPrecision: 'year' },
      { takenAt: '1970-01-01', needsDate: false },
    ],
    [
      { addedAt: '2020-01-31T20:00:00Z', addedOn: '2020-02-01' },
      { addedAt: '2020-01-31T20:00:00.000Z', addedOn: '2020-02-01' },
    ],
  ])('%j gives %j', async (meta, expected) => {
    expect(await (await server.signUp()).addPhoto(meta)).toMatchObject(expected);
  });

  it("are never added later than the server's clock", async () => {
    const photo = await (
      await server.signUp()
    ).addPhoto({ addedAt: '2999-01-01T00:00:00Z', addedOn: '2999-01-01' });
    expect(Date.parse(photo.addedAt)).toBeLessThanOrEqual(Date.now());
    expect(photo.addedOn).toBe(photo.addedAt.slice(0, 10));
  });
});
