import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { createImage } from '../support/cvFixtures.js';
import { expectProblem } from '../support/requests.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function signInWithCv() {
  const user = await server.signIn();
  const { body: cv } = await user.saveCv({ photoKey: randomUUID() });
  return { user, cv };
}

function getPhoto(user, cv) {
  return user.get(`/cvs/${cv.id}/photo?photoKey=${cv.photoKey}`);
}

/** Red, with a blue left half. EXIF orientation 6 turns that into the top half. */
function createSidewaysPhoto(): Promise<Buffer> {
  const blueHalf = { create: { width: 400, height: 600, channels: 3, background: 'blue' } };
  return createImage(800, 600)
    .composite([{ input: blueHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } })
    .jpeg()
    .toBuffer();
}

it('returns a 600 × 600 JPEG without metadata', async () => {
  const { user, cv } = await signInWithCv();
  await user.savePhoto(cv, await createSidewaysPhoto());

  const response = await getPhoto(user, cv).expect('Content-Type', 'image/jpeg');

  const { format, width, height, exif, icc } = await sharp(response.body).metadata();
  expect({ format, width, height, exif, icc }).toEqual({ format: 'jpeg', width: 600, height: 600 });
});

it('turns a photo with EXIF orientation 6 upright', async () => {
  const { user, cv } = await signInWithCv();
  await user.savePhoto(cv, await createSidewaysPhoto());

  const response = await getPhoto(user, cv);

  const topRight = { left: 590, top: 10, width: 1, height: 1 };
  const [red, , blue] = await sharp(response.body).extract(topRight).raw().toBuffer();
  expect(blue).toBeGreaterThan(red);
});

it("leaves the CV's version unchanged", async () => {
  const { user, cv } = await signInWithCv();

  expect((await user.savePhoto(cv)).status).toBe(204);

  expect(await user.listCvs()).toEqual([cv]);
});

it('answers photo_not_found until the bytes are uploaded', async () => {
  const { user, cv } = await signInWithCv();

  expectProblem(await getPhoto(user, cv), 404, 'photo_not_found');
});

it("refuses a stale phone's photo once the CV names a newer one", async () => {
  const { user, cv: staleCv } = await signInWithCv();
  await user.saveCv({ ...staleCv, photoKey: randomUUID() });

  expectProblem(await user.savePhoto(staleCv), 409, 'photo_key_mismatch');
});

it('keeps the bytes through a save with the same photoKey', async () => {
  const { user, cv } = await signInWithCv();
  await user.savePhoto(cv);

  await user.saveCv({ ...cv, title: 'Edited' });

  expect((await getPhoto(user, cv)).status).toBe(200);
});

it.each([null, randomUUID()])(
  'deletes the bytes when a save has another photoKey',
  async photoKey => {
    const { user, cv } = await signInWithCv();
    await user.savePhoto(cv);

    await user.saveCv({ ...cv, photoKey });

    expect(await server.query('select from photos where cv_id = $1', [cv.id])).toEqual([]);
  },
);

it.each([
  ['a PNG', () => createImage().png().toBuffer()],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['an empty file', () => Buffer.alloc(0)],
  ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, 1200)],
  ['a 36-megapixel JPEG', () => createImage(6000, 6000).jpeg().toBuffer()],
])('refuses %s', async (_name, createBytes) => {
  const { user, cv } = await signInWithCv();

  expectProblem(await user.savePhoto(cv, await createBytes()), 422, 'photo_invalid');
});

it('refuses a file over the size limit', async () => {
  const { user, cv } = await signInWithCv();

  const response = await user.savePhoto(cv, Buffer.alloc(LIMITS.photoByteCount + 1));

  expectProblem(response, 413, 'body_too_large');
});
