import { type ServerEventName, type ServerEvents, SOCKET_PATH } from '@serambi/contracts/events';
import { io, type Socket } from 'socket.io-client';
import type { Credential, CredentialSource } from './credentials';

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 10_000;

export interface RealtimeOptions {
  serverUrl: string;
  credentials: CredentialSource;
  namespace?: string;
}

/** A socket that stays connected, from `connect` until `disconnect` or the end of the session. */
export class RealtimeClient {
  readonly socket: Socket;
  private handshakeCredential: Credential | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private refusalCount = 0;
  private isEnabled = false;

  constructor({ serverUrl, credentials, namespace = '/' }: RealtimeOptions) {
    this.socket = io(serverUrl + namespace, {
      path: SOCKET_PATH,
      addTrailingSlash: false,
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      auth: (sendAuth) => {
        this.handshakeCredential = credentials.getCredential();
        const { token } = this.handshakeCredential;
        sendAuth(token ? { token } : {});
      },
    });
    this.socket.on('connect', () => {
      this.refusalCount = 0;
    });
    // Socket.IO reconnects after a transport failure, but not after a decision of the server.
    this.socket.on('disconnect', (reason) => {
      if (reason === 'io server disconnect') this.scheduleReconnect();
    });
    this.socket.on('connect_error', (error) => {
      if (!this.socket.active) void this.handleRefusal(error);
    });
  }

  /** Connects now, without waiting for a reconnection delay in progress. */
  connect(): void {
    this.isEnabled = true;
    clearTimeout(this.reconnectTimer);
    if (!this.socket.connected) this.socket.disconnect().connect();
  }

  disconnect(): void {
    this.isEnabled = false;
    clearTimeout(this.reconnectTimer);
    this.socket.disconnect();
  }

  subscribe<Name extends ServerEventName>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): () => void {
    this.socket.on<string>(name, listener);
    return () => void this.socket.off<string>(name, listener);
  }

  /** Calls `listener` whenever events may have been missed: on each connection, and on request. */
  subscribeToSync(listener: () => void): () => void {
    this.socket.on('connect', listener).on('sync.required', listener);
    return () => void this.socket.off('connect', listener).off('sync.required', listener);
  }

  private async handleRefusal(error: Error): Promise<void> {
    if (error.message === 'unauthenticated') {
      // A renewal that rejects has an unknown outcome, and is tried again after the next refusal.
      const renewed = await this.handshakeCredential?.renew().catch(() => undefined);
      if (renewed === null) return;
    }
    this.scheduleReconnect();
  }

  private scheduleReconnect(): void {
    if (!this.isEnabled) return;
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.refusalCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.refusalCount += 1;
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(
      () => this.socket.connect(),
      delayMs * (0.5 + Math.random() / 2),
    );
  }
}
