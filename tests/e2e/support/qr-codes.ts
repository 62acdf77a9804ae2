import { writeFile } from 'node:fs/promises';
import { chromium, expect, test } from '@playwright/test';
import decodeQr from 'jsqr';
import sharp from 'sharp';
import { createLaunchOptions } from './chromium';

async function decodeImage(image) {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return decodeQr(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Decodes the QR code that a page or locator shows, from its pixels. */
export async function readQrCode(target) {
  let text;
  await expect
    .poll(async () => {
      text = await decodeImage(await target.screenshot());
      return text;
    }, 'Expected a readable QR code')
    .toBeDefined();
  return text;
}

/** Launches a Chromium whose camera shows `image`. Pass it to `openApp` as `browser`; close it. */
export async function launchBrowserWithCamera(image) {
  const videoPath = test.info().outputPath('camera.mjpeg');
  const frame = await sharp(image)
    .flatten({ background: 'white' })
    .resize(360, 360, { fit: 'contain', background: 'white' })
    .extend({ top: 60, bottom: 60, left: 140, right: 140, background: 'white' })
    .jpeg({ quality: 95 })
    .toBuffer();
  await writeFile(videoPath, frame);
  return chromium.launch(createLaunchOptions([`--use-file-for-fake-video-capture=${videoPath}`]));
}
