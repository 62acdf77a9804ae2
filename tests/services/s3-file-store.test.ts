import { S3FileStore } from '@serambi/api/adapters/s3-file-store';
import { getStorageKey } from '@serambi/api/modules/files/storage-key';
import { DAY_MS } from '@serambi/contracts/common';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../api/support/photos';
import { startTestApi } from '../api/support/test-api';
import { startSeaweedFs } from './seaweedfs';

const settings = await startSeaweedFs();
const fileStore = new S3FileStore(settings);
const api = await startTestApi({ adapters: { fileStore } });

test('a photo is stored privately, served through the API and deleted', async () => {
  const client = api.createClient((await api.createEstate()).owner);
  const photo = await uploadPhoto(client);
  const key = getStorageKey(photo.id, 'full');

  const download = await client.get(`/files/${photo.id}`);
  expect(await sharp(download.body).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
  expect((await fetch(`${settings.bucketUrl}/${key}`)).status).toBe(403);

  await api.advanceTime(DAY_MS);
  expect(await fileStore.readFile(key)).toBeNull();
  await expect(fileStore.deleteFile(key)).resolves.toBeUndefined();
});

test('a wrong secret is an error, not a missing file', async () => {
  const store = new S3FileStore({ ...settings, secretAccessKey: 'wrong' });
  await expect(store.readFile('a')).rejects.toThrow('status 403');
  await expect(store.writeFile('a', Buffer.from('a'))).rejects.toThrow('status 403');
});
