import { readdir } from 'node:fs/promises';
import { HOUR_MS } from '@serambi/contracts/common';
import { MEGABYTE } from '@serambi/contracts/files';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createFileForm } from '../../support/http-client';
import { createImage, uploadPhoto } from '../support/photos';
import { startTestApi } from '../support/test-api';

const api = await startTestApi();
const { owner, tenant } = await api.createEstate();
const client = api.createClient(owner);

async function listStoredFiles() {
  const entries = await readdir(api.fileDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

test('a photo is stored at 1,600 and 400 px without its GPS data', async () => {
  const original = await createImage(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '1/1 21/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(original).metadata()).exif).toBeDefined();

  const photo = await uploadPhoto(client, original);

  const full = await sharp((await client.get(`/files/${photo.id}`)).body).metadata();
  const thumbnail = await sharp(
    (await client.get(`/files/${photo.id}?size=thumbnail`)).body,
  ).metadata();
  expect([photo.width, photo.height, full.width, thumbnail.width]).toEqual([1600, 1200, 1600, 400]);
  expect([full.exif, thumbnail.exif]).toEqual([undefined, undefined]);
});

// The stored corner that each EXIF orientation shows at the top left.
test.each([
  [1, 'northwest'],
  [2, 'northeast'],
  [3, 'southeast'],
  [4, 'southwest'],
  [5, 'northwest'],
  [6, 'southwest'],
  [7, 'southeast'],
  [8, 'northeast'],
])('orientation %i is stored upright', async (orientation, gravity) => {
  const marker = await createImage(16, 16, 'white').png().toBuffer();
  const [width, height] = orientation <= 4 ? [96, 48] : [48, 96];
  const original = await createImage(width, height, 'black')
    .composite([{ input: marker, gravity }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

  const photo = await uploadPhoto(client, original);

  const pixels = await sharp((await client.get(`/files/${photo.id}`)).body)
    .raw()
    .toBuffer();
  expect([photo.width, photo.height]).toEqual([96, 48]);
  expect(pixels[0]).toBeGreaterThan(200);
});

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const jpeg = await createImage(800, 600).jpeg().toBuffer();

test.each([
  ['HEIC', () => HEIC_HEADER, { status: 415, code: 'photo_format_unsupported' }],
  ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', { status: 415 }],
  ['an empty file', () => '', { status: 415 }],
  [
    'a truncated JPEG',
    () => jpeg.subarray(0, jpeg.length / 2),
    { status: 422, code: 'photo_unreadable' },
  ],
  [
    '15 MB and a byte',
    () => Buffer.alloc(15 * MEGABYTE + 1),
    { code: 'file_too_large', limit: 15 },
  ],
  ['20 MB', () => Buffer.alloc(20 * MEGABYTE), { code: 'file_too_large', limit: 15 }],
  [
    '51 megapixels',
    () => createImage(8500, 6000).jpeg({ optimiseCoding: false }).toBuffer(),
    { code: 'photo_too_many_pixels', limit: 50 },
  ],
])('%s is refused and not stored', async (_name, createContent, expectedProblem) => {
  const storedFiles = await listStoredFiles();
  const response = await client.post(
    '/files/photos',
    createFileForm(await createContent(), 'a.jpg'),
  );
  expect(response.body).toMatchObject(expectedProblem);
  expect(await listStoredFiles()).toEqual(storedFiles);
});

test.each([[{}], [new FormData()]])('a request without a file names the field', async (body) => {
  const response = await client.post('/files/photos', body);
  expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'file' }] });
});

test('an unattached upload is private to its uploader and is deleted after 24 hours', async () => {
  const photo = await uploadPhoto(client);
  expect((await api.createClient(tenant).get(`/files/${photo.id}`)).status).toBe(404);

  await api.advanceTime(23 * HOUR_MS);
  expect((await client.get(`/files/${photo.id}`)).status).toBe(200);

  await api.advanceTime(HOUR_MS);
  expect((await client.get(`/files/${photo.id}`)).status).toBe(404);
  expect(await listStoredFiles()).toEqual([]);
});
