export interface PushMessage {
  /** The app route that the notification opens. */
  path: string | null;
}

/** An Android notification channel. */
export interface PushChannel {
  id: string;
  name: string;
  importance: 'max' | 'high' | 'default';
}

/** Each subscribing method returns the function that unsubscribes. */
export interface PushGateway {
  configureChannels(channels: PushChannel[]): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** The system asks only if the resident has not yet chosen. */
  requestPermission(): Promise<void>;
  /** Registers this phone, and calls `onToken` with its token now and whenever it changes. */
  register(onToken: (token: string) => void): () => void;
  /** Stops pushes to this phone, without the server, until the next `register`. */
  unregister(): void;
  /** A push arrived while the app was open. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** The resident tapped a notification, including one that started the app. */
  onOpen(listener: (message: PushMessage) => void): () => void;
}
