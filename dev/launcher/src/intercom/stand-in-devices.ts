import type { CaptureDevices } from '@serambi/web/src/features/panel/local-stream';
import { drawVisitorScene, SCENE_SIZE, VISITORS } from '../../../stand-ins/visitor-scene';

const FRAME_INTERVAL_MS = 60;
const BEEP_INTERVAL_MS = 3000;

/** Calls `runStep` repeatedly, until the stream's track has stopped. */
async function runWhileLive(
  stream: MediaStream,
  intervalMs: number,
  runStep: () => unknown,
): Promise<void> {
  while (stream.active) {
    await runStep();
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
  }
}

function openCamera(): MediaStream {
  const canvas = Object.assign(document.createElement('canvas'), SCENE_SIZE);
  const context = canvas.getContext('2d', { alpha: false });
  const stream = canvas.captureStream();
  void runWhileLive(stream, FRAME_INTERVAL_MS, async () => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(drawVisitorScene(VISITORS.friend, performance.now() / 1000))}`;
    await image.decode();
    context?.drawImage(image, 0, 0);
  });
  return stream;
}

function openMicrophone(): MediaStream {
  const context = new AudioContext();
  const output = context.createMediaStreamDestination();
  void runWhileLive(output.stream, BEEP_INTERVAL_MS, () => {
    const oscillator = new OscillatorNode(context, { frequency: 330 });
    oscillator.connect(new GainNode(context, { gain: 0.05 })).connect(output);
    oscillator.start();
    oscillator.stop(context.currentTime + 0.2);
  }).then(() => context.close());
  return output.stream;
}

/** A drawn visitor for the camera, and a soft beep for their voice. */
export const standInDevices: CaptureDevices = {
  getUserMedia: async (constraints) => (constraints?.video ? openCamera() : openMicrophone()),
};
