import sharp from 'sharp';
import { expect } from 'vitest';
import { createFileForm } from '../../support/http-client';

export function createImage(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Uploads a photo and returns it. */
export async function uploadPhoto(client, content?) {
  const form = createFileForm(content ?? (await createImage().jpeg().toBuffer()), 'photo.jpg');
  const response = await client.post('/files/photos', form);
  expect(response.status).toBe(201);
  return response.body;
}
