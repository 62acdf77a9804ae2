import type { BarcodeDetector } from 'barcode-detector/ponyfill';

const SCAN_INTERVAL_MS = 150;
const DECODER_OVERRIDES = {
  locateFile: () => new URL('zxing-wasm/reader/zxing_reader.wasm', import.meta.url).href,
};

async function createDetector(): Promise<BarcodeDetector> {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
  // The library would otherwise load its decoder from a CDN.
  await prepareZXingModule({ overrides: DECODER_OVERRIDES, fireImmediately: true });
  return new BarcodeDetector({ formats: ['qr_code'] });
}

/**
 * Shows the camera in `video` and reports each QR code in every sampled frame, until `signal`
 * aborts. Rejects when the camera is refused, missing or unplugged.
 */
export async function scanCamera(
  video: HTMLVideoElement,
  facingMode: VideoFacingModeEnum,
  onRead: (text: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const detector = await createDetector();
  signal.throwIfAborted();
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode } });
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    await video.play();
    while (stream.active) {
      const codes = await detector.detect(video);
      signal.throwIfAborted();
      for (const code of codes) onRead(code.rawValue);
      await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
    }
    throw new Error('Camera stream ended');
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}
