import type { IncomingCall, SignalMessage } from '@serambi/contracts/calls';
import type { RealtimeClient } from '../realtime-client';
import {
  type LinkStatus,
  type PeerConnection,
  type PeerConnectionFactory,
  PeerLink,
} from './peer-link';

const RECONNECT_DELAY_MS = 1000;

export interface ViewerState {
  /** After a failure it stays `failed` until a new connection succeeds. */
  status: LinkStatus;
  stream: MediaStream | null;
  hasVideo: boolean;
}

export const INITIAL_VIEWER_STATE: ViewerState = {
  status: 'connecting',
  stream: null,
  hasVideo: false,
};

interface CallViewerOptions extends Pick<IncomingCall, 'videoSessionId' | 'iceServers'> {
  realtime: RealtimeClient;
  createPeerConnection: PeerConnectionFactory;
  onStateChange(state: ViewerState): void;
}

/** A phone's side of a call's media. It reconnects until it is closed, and never sends video. */
export class CallViewer {
  private readonly unsubscribers: (() => void)[];
  private state = INITIAL_VIEWER_STATE;
  private link: PeerLink | null = null;
  private addAudio: ((connection: PeerConnection) => void) | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: CallViewerOptions) {
    this.unsubscribers = [
      options.realtime.subscribe('call.signal', ({ connectionId, signal }) => {
        if (connectionId === this.link?.connectionId) this.link.receiveSignal(signal);
      }),
      options.realtime.subscribeToSync(() => {
        if (!this.link?.isEstablished()) this.openLink();
      }),
    ];
    this.openLink();
  }

  /** Adds audio by one renegotiation. Without a `microphone`, the phone only listens. */
  enableAudio(microphone: MediaStream | null): void {
    const [track] = microphone?.getAudioTracks() ?? [];
    this.addAudio = (connection) => {
      if (microphone && track) connection.addTrack(track, microphone);
      else connection.addTransceiver('audio', { direction: 'recvonly' });
    };
    this.link?.offerMedia(this.addAudio);
  }

  close(): void {
    for (const unsubscribe of this.unsubscribers) unsubscribe();
    this.closeLink();
  }

  private closeLink(): void {
    clearTimeout(this.reconnectTimer);
    this.link?.close();
    this.link = null;
  }

  private openLink(): void {
    this.closeLink();
    try {
      this.link = this.createLink();
    } catch {
      this.handleStatus('failed');
    }
    this.link?.offerMedia((connection) => {
      connection.addTransceiver('video', { direction: 'recvonly' });
      this.addAudio?.(connection);
    });
  }

  private createLink(): PeerLink {
    const { realtime, videoSessionId, iceServers, createPeerConnection } = this.options;
    const connectionId = Math.random().toString(36).slice(2);
    return new PeerLink({
      connectionId,
      iceServers,
      createPeerConnection,
      sendSignal(signal) {
        const message: SignalMessage = { videoSessionId, connectionId, signal };
        realtime.socket.emit('call.signal', message);
      },
      onTrack: ({ track, streams: [stream = null] }) =>
        this.updateState({ stream, hasVideo: this.state.hasVideo || track.kind === 'video' }),
      onStatusChange: (status) => this.handleStatus(status),
    });
  }

  private handleStatus(status: LinkStatus): void {
    if (status === 'failed') {
      this.link = null;
      this.reconnectTimer = setTimeout(() => this.openLink(), RECONNECT_DELAY_MS);
      this.updateState({ ...INITIAL_VIEWER_STATE, status });
    } else if (status === 'connected' || this.state.status === 'connected') {
      this.updateState({ status });
    }
  }

  private updateState(changes: Partial<ViewerState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onStateChange(this.state);
  }
}
