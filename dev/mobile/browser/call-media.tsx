import type { CallMedia, CallVideoProps } from '@serambi/mobile/src/ports/call-media';
import { type ReactElement, useLayoutEffect, useRef } from 'react';

const CHIME_FREQUENCIES_HZ = [659, 523];
const CHIME_DELAY_MS = 400;
const CHIME_INTERVAL_MS = 2400;

function playChime(context: AudioContext): void {
  for (const [index, frequency] of CHIME_FREQUENCIES_HZ.entries()) {
    const startTime = context.currentTime + index * 0.4;
    const oscillator = new OscillatorNode(context, { frequency });
    const volume = new GainNode(context);
    volume.gain.setValueAtTime(0.15, startTime).exponentialRampToValueAtTime(0.001, startTime + 1);
    oscillator.connect(volume).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + 1);
  }
}

function startRinging(): () => void {
  let context: AudioContext | undefined;
  let timer = setTimeout(function repeatChime() {
    // A browser plays no sound before the first tap on the page.
    if (navigator.userActivation.hasBeenActive) {
      context ??= new AudioContext();
      playChime(context);
    }
    timer = setTimeout(repeatChime, CHIME_INTERVAL_MS);
  }, CHIME_DELAY_MS);
  return () => {
    clearTimeout(timer);
    void context?.close();
  };
}

function CallVideo({ stream, fit, onSizeChange }: CallVideoProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useLayoutEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    // Only a muted element may start without a tap.
    const updateMuting = (): void => {
      video.muted = stream.getAudioTracks().length === 0;
    };
    updateMuting();
    video.srcObject = stream;
    stream.addEventListener('addtrack', updateMuting);
    return () => stream.removeEventListener('addtrack', updateMuting);
  }, [stream]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ width: '100%', height: '100%', objectFit: fit }}
      onResize={({ currentTarget: { videoWidth: width, videoHeight: height } }) =>
        onSizeChange({ width, height })
      }
    />
  );
}

export const callMedia: CallMedia = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
  async openMicrophone() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    return {
      stream,
      release() {
        for (const track of stream.getTracks()) track.stop();
      },
    };
  },
  startRinging,
  startAudioSession: () => () => undefined,
  Video: CallVideo,
};
