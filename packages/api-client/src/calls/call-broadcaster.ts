import type { RelayedSignal, SignalMessage } from '@serambi/contracts/calls';
import type { RealtimeClient } from '../realtime-client';
import { type PeerConnection, type PeerConnectionFactory, PeerLink } from './peer-link';

interface CallBroadcasterOptions {
  realtime: RealtimeClient;
  createPeerConnection: PeerConnectionFactory;
  /** The panel's camera and microphone. Either track can be absent. */
  localStream: Promise<MediaStream>;
  /** Receives the voice of the resident who answered. */
  onAudioTrack(track: MediaStreamTrack): void;
}

/** A panel's side of a call's media: one connection for each phone whose offer the server relays. */
export class CallBroadcaster {
  private readonly linksByPeerId = new Map<string, PeerLink>();
  private readonly unsubscribe: () => void;
  private audioPeerId: string | null = null;

  constructor(private readonly options: CallBroadcasterOptions) {
    this.unsubscribe = options.realtime.subscribe('call.signal', (message) =>
      this.handleSignal(message),
    );
  }

  /** Stops sending to every phone except `keptPeerId`. */
  closeOtherLinks(keptPeerId: string | null): void {
    for (const [peerId, link] of this.linksByPeerId) {
      if (peerId !== keptPeerId) link.close();
    }
  }

  close(): void {
    this.unsubscribe();
    this.closeOtherLinks(null);
  }

  private handleSignal(message: RelayedSignal): void {
    const { peerId, connectionId, signal, isAudioAllowed } = message;
    if (isAudioAllowed) this.audioPeerId = peerId;
    let link = this.linksByPeerId.get(peerId);
    if (link?.connectionId !== connectionId) {
      if (signal.type !== 'offer') return;
      link?.close();
      link = this.createLink(message);
      this.linksByPeerId.set(peerId, link);
    }
    link.receiveSignal(signal, (connection) => this.addRequestedTracks(connection, isAudioAllowed));
  }

  private createLink({
    videoSessionId,
    peerId,
    connectionId,
    iceServers,
  }: RelayedSignal): PeerLink {
    const { realtime, createPeerConnection, onAudioTrack } = this.options;
    return new PeerLink({
      connectionId,
      iceServers,
      createPeerConnection,
      sendSignal(signal) {
        const message: SignalMessage = { videoSessionId, peerId, connectionId, signal };
        realtime.socket.emit('call.signal', message);
      },
      onTrack: ({ track }) => {
        if (track.kind === 'audio' && peerId === this.audioPeerId) onAudioTrack(track);
      },
      onStatusChange: (status) => {
        if (status === 'failed') this.linksByPeerId.delete(peerId);
      },
    });
  }

  private async addRequestedTracks(
    connection: PeerConnection,
    isAudioAllowed: boolean,
  ): Promise<void> {
    const stream = await this.options.localStream;
    for (const track of isAudioAllowed ? stream.getTracks() : stream.getVideoTracks()) {
      const isRequested = connection
        .getTransceivers()
        .some(({ sender, receiver }) => receiver.track.kind === track.kind && !sender.track);
      if (isRequested) connection.addTrack(track, stream);
    }
  }
}
