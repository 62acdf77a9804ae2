import type { IceServer, Signal } from '@serambi/contracts/calls';

/** With unusable TURN credentials a connection stays `new` and never reports a failure. */
const CONNECTION_TIMEOUT_MS = 10_000;

/** The part of the standard interface that browsers and react-native-webrtc both implement. */
export type PeerConnection = Pick<
  RTCPeerConnection,
  | 'addIceCandidate'
  | 'addTrack'
  | 'addTransceiver'
  | 'close'
  | 'connectionState'
  | 'createAnswer'
  | 'createOffer'
  | 'getTransceivers'
  | 'onconnectionstatechange'
  | 'onicecandidate'
  | 'ontrack'
  | 'setLocalDescription'
  | 'setRemoteDescription'
>;

export type PeerConnectionFactory = (configuration: {
  iceServers: IceServer[];
  bundlePolicy: 'max-bundle';
}) => PeerConnection;

export type LinkStatus = 'connecting' | 'connected' | 'failed';

interface PeerLinkOptions {
  connectionId: string;
  iceServers: IceServer[];
  createPeerConnection: PeerConnectionFactory;
  sendSignal(signal: Signal): void;
  onTrack(event: RTCTrackEvent): void;
  /** A link that reports `failed` has closed. */
  onStatusChange(status: LinkStatus): void;
}

/** One WebRTC connection and its negotiation. Only phones make offers, so offers never collide. */
export class PeerLink {
  readonly connectionId: string;
  private readonly connection: PeerConnection;
  private queue: Promise<void> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isAwaitingAnswer = false;
  private needsOffer = false;
  private isClosed = false;

  constructor(private readonly options: PeerLinkOptions) {
    const { connectionId, iceServers, createPeerConnection, sendSignal, onTrack } = options;
    this.connectionId = connectionId;
    this.connection = createPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    this.connection.ontrack = onTrack;
    this.connection.onconnectionstatechange = () => this.handleStateChange();
    this.connection.onicecandidate = (event) => {
      if (!event.candidate?.candidate) return;
      const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate;
      sendSignal({ type: 'candidate', candidate, sdpMid, sdpMLineIndex });
    };
    this.updateTimer();
  }

  isEstablished(): boolean {
    return this.connection.connectionState === 'connected' && !this.isAwaitingAnswer;
  }

  /** Offers the media that `addMedia` adds, once any earlier offer has been answered. */
  offerMedia(addMedia: (connection: PeerConnection) => void): void {
    this.enqueueOperation(() => {
      addMedia(this.connection);
      this.needsOffer = true;
      return this.sendPendingOffer();
    });
  }

  /** `addMedia` runs between receiving an offer and answering it. */
  receiveSignal(signal: Signal, addMedia?: (connection: PeerConnection) => Promise<void>): void {
    this.enqueueOperation(async () => {
      if (signal.type === 'candidate') return this.connection.addIceCandidate(signal);
      await this.connection.setRemoteDescription(signal);
      if (signal.type === 'offer') {
        await addMedia?.(this.connection);
        return this.sendDescription('answer', await this.connection.createAnswer());
      }
      this.isAwaitingAnswer = false;
      this.updateTimer();
      return this.sendPendingOffer();
    });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
    this.connection.ontrack = null;
    this.connection.onconnectionstatechange = null;
    this.connection.onicecandidate = null;
    this.connection.close();
  }

  private enqueueOperation(runOperation: () => Promise<void>): void {
    this.queue = this.queue
      .then(() => (this.isClosed ? undefined : runOperation()))
      .catch(() => this.reportFailure());
  }

  private async sendPendingOffer(): Promise<void> {
    if (!this.needsOffer || this.isAwaitingAnswer) return;
    this.needsOffer = false;
    this.isAwaitingAnswer = true;
    this.updateTimer();
    await this.sendDescription('offer', await this.connection.createOffer());
  }

  /** Sends first, because setting a description starts the candidates that must follow it. */
  private async sendDescription(
    type: 'offer' | 'answer',
    { sdp = '' }: RTCSessionDescriptionInit,
  ): Promise<void> {
    if (this.isClosed) return;
    this.options.sendSignal({ type, sdp });
    await this.connection.setLocalDescription({ type, sdp });
  }

  private handleStateChange(): void {
    const { connectionState } = this.connection;
    this.updateTimer();
    if (connectionState === 'failed') this.reportFailure();
    else this.options.onStatusChange(connectionState === 'connected' ? 'connected' : 'connecting');
  }

  private updateTimer(): void {
    if (this.isClosed || this.isEstablished()) {
      clearTimeout(this.timer);
      this.timer = undefined;
    } else {
      this.timer ??= setTimeout(() => this.reportFailure(), CONNECTION_TIMEOUT_MS);
    }
  }

  private reportFailure(): void {
    if (this.isClosed) return;
    this.close();
    this.options.onStatusChange('failed');
  }
}
