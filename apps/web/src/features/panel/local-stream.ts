/** Where the panel's camera and microphone come from. */
export type CaptureDevices = Pick<MediaDevices, 'getUserMedia'>;

export const CAMERA_CONSTRAINTS = { facingMode: 'user', width: 960, height: 720 };

/** By then the visitor has looked up from the keypad. */
const SNAPSHOT_DELAY_MS = 1000;
const SNAPSHOT_QUALITY = 0.85;

/** Opens the camera and the microphone separately, so that a call can go ahead without either. */
export async function openLocalStream(devices: CaptureDevices): Promise<MediaStream> {
  const results = await Promise.allSettled(
    [{ video: CAMERA_CONSTRAINTS }, { audio: true }].map(async (constraints) =>
      devices.getUserMedia(constraints),
    ),
  );
  return new MediaStream(
    results.flatMap((result) => (result.status === 'fulfilled' ? result.value.getTracks() : [])),
  );
}

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Uses a copy of the camera's track, which outlives a call that ends at once. */
export async function captureSnapshot(stream: MediaStream): Promise<Blob | null> {
  const copy = new MediaStream(stream.getVideoTracks().map((track) => track.clone()));
  if (!copy.active) return null;
  try {
    const video = Object.assign(document.createElement('video'), {
      srcObject: copy,
      muted: true,
      playsInline: true,
    });
    await Promise.all([
      video.play(),
      new Promise((resolve) => setTimeout(resolve, SNAPSHOT_DELAY_MS)),
    ]);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', SNAPSHOT_QUALITY));
  } finally {
    stopStream(copy);
  }
}
