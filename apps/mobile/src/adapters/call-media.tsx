import type { PeerConnection } from '@serambi/api-client';
import { RING_DURATION_MS } from '@serambi/contracts/calls';
import { SECOND_MS } from '@serambi/contracts/common';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  type MediaStream as NativeMediaStream,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';
import type { CallMedia, CallVideoProps } from '../ports/call-media';

const RING_SECONDS = RING_DURATION_MS / SECOND_MS;
/** The pattern is not repeated on iOS, so it spans the whole ring. */
const VIBRATION_PATTERN_MS = [0, ...Array<number>(RING_SECONDS).fill(SECOND_MS)];

function CallVideo({ stream, fit, onSizeChange }: CallVideoProps): ReactElement {
  return (
    <RTCView
      streamURL={(stream as unknown as NativeMediaStream).toURL()}
      objectFit={fit}
      style={StyleSheet.absoluteFill}
      onDimensionsChange={({ nativeEvent: { width, height } }) => onSizeChange({ width, height })}
    />
  );
}

// react-native-webrtc implements the standard interfaces under its own type declarations.
export const callMedia: CallMedia = {
  // The constructor modifies the configuration and its servers.
  createPeerConnection: ({ iceServers, ...configuration }) =>
    new RTCPeerConnection({
      ...configuration,
      iceServers: iceServers.map((server) => ({ ...server })),
    }) as unknown as PeerConnection,

  async openMicrophone() {
    const stream = await mediaDevices.getUserMedia({ audio: true });
    // Stopping a track only disables it.
    return { stream: stream as unknown as MediaStream, release: () => stream.release() };
  },

  startRinging() {
    // The `default` category follows the iPhone's silent switch.
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_SECONDS);
    InCallManager.setKeepScreenOn(true);
    return () => {
      InCallManager.stopRingtone();
      InCallManager.setKeepScreenOn(false);
    };
  },

  startAudioSession() {
    // `video` selects the loudspeaker unless a headset is connected, and keeps the screen on.
    InCallManager.start({ media: 'video' });
    return () => InCallManager.stop();
  },

  Video: CallVideo,
};
