import type { PeerConnectionFactory } from '@serambi/api-client';
import type { ComponentType } from 'react';

export interface Size {
  width: number;
  height: number;
}

export interface CallVideoProps {
  stream: MediaStream;
  fit: 'contain' | 'cover';
  /** Reports the picture's size with its first frame, and whenever it changes. */
  onSizeChange(size: Size): void;
}

export interface Microphone {
  stream: MediaStream;
  release(): void;
}

export interface CallMedia {
  createPeerConnection: PeerConnectionFactory;
  /** Asks for permission if needed. Rejects when it is refused. */
  openMicrophone(): Promise<Microphone>;
  /** Rings and vibrates, as far as the phone's settings allow, until the returned function is called. */
  startRinging(): () => void;
  /** Routes call audio to the loudspeaker or a headset, until the returned function is called. */
  startAudioSession(): () => void;
  /** Plays a remote stream, and fills its parent. */
  Video: ComponentType<CallVideoProps>;
}
