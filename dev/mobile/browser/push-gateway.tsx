import type { PushGateway, PushMessage } from '@serambi/mobile/src/ports/push-gateway';
import { Card, Column, FadeIn, Logo, Row, Text, useTheme } from '@serambi/ui-mobile';
import { type ReactElement, useEffect } from 'react';
import { pollPushes, type SentPush } from '../poll-pushes';
import { presentSystemUi } from './present-system-ui';

const BANNER_DURATION_MS = 6000;

type Listener = (message: PushMessage) => void;

function PushBanner({
  push,
  onClose,
}: {
  push: SentPush;
  onClose(isOpened: boolean): void;
}): ReactElement {
  const { shadows } = useTheme();
  useEffect(() => {
    const timer = setTimeout(() => onClose(false), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onClose]);
  return (
    <FadeIn offset={-16}>
      <Card
        testID="push-banner"
        style={{ margin: 8, boxShadow: shadows.floating }}
        onPress={() => onClose(true)}
      >
        <Row gap="md">
          <Logo size={38} hasWordmark={false} />
          <Column flex={1}>
            <Text variant="bodyStrong">{push.title}</Text>
            <Text variant="secondary">{push.body}</Text>
          </Column>
        </Row>
      </Card>
    </FadeIn>
  );
}

function addListener(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows the pushes that the dev server sends to this browser as banners that can be tapped. */
export function createPushGateway(serverUrl: string): PushGateway {
  const token = `dev-push-${crypto.randomUUID()}`;
  const messageListeners = new Set<Listener>();
  const openListeners = new Set<Listener>();

  async function deliverPush(push: SentPush): Promise<void> {
    const message = { path: push.data.path };
    for (const listener of messageListeners) listener(message);
    // As on a phone, an open app rings on its own call screen.
    if (push.data.category === 'calls') return;
    const isOpened = await presentSystemUi<boolean>((closeWithResult) => (
      <PushBanner push={push} onClose={closeWithResult} />
    ));
    if (isOpened) for (const listener of openListeners) listener(message);
  }

  return {
    configureChannels: async () => undefined,
    hasPermission: async () => true,
    requestPermission: async () => undefined,
    register(onToken) {
      onToken(token);
      return pollPushes(serverUrl, token, deliverPush);
    },
    unregister: () => undefined,
    onMessage: (listener) => addListener(messageListeners, listener),
    onOpen: (listener) => addListener(openListeners, listener),
  };
}
