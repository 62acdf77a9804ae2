import { formatFileSize } from '@serambi/contracts/files';
import type { ShareResult, Sharing } from '@serambi/mobile/src/ports/sharing';
import {
  Card,
  IconCircle,
  type IconName,
  ListGroup,
  ListRow,
  PressableScale,
  Row,
  Sheet,
  Text,
  type Tone,
} from '@serambi/ui-mobile';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { captureRef } from 'react-native-view-shot';
import { presentSystemUi } from './present-system-ui';

interface ShareTarget {
  label: string;
  icon: IconName;
  tone: Tone;
  onSelect?(): void;
}

const MESSAGE_TARGET: ShareTarget = { label: 'Send', icon: 'chatbubble-outline', tone: 'success' };

function presentShareSheet(preview: ReactElement, targets: ShareTarget[]): Promise<ShareResult> {
  return presentSystemUi<ShareResult>((closeWithResult) => (
    <Sheet isOpen title="Share" onClose={() => closeWithResult('dismissed')}>
      {preview}
      <Row gap="xxl" justify="center">
        {[MESSAGE_TARGET, ...targets].map(({ label, icon, tone, onSelect }) => (
          <PressableScale
            key={label}
            style={{ alignItems: 'center', gap: 6, minWidth: 64 }}
            onPress={() => {
              onSelect?.();
              closeWithResult('shared');
            }}
          >
            <IconCircle icon={icon} tone={tone} size={56} />
            <Text variant="label">{label}</Text>
          </PressableScale>
        ))}
      </Row>
      <Text variant="secondary" color="textSecondary" align="center">
        On a phone, this is the system’s share sheet. Here, Send delivers nothing.
      </Text>
    </Sheet>
  ));
}

function createSaveTarget(href: string, download: string): ShareTarget {
  const onSelect = (): void =>
    Object.assign(document.createElement('a'), { href, download }).click();
  return { label: 'Save', icon: 'download-outline', tone: 'info', onSelect };
}

export const sharing: Sharing = {
  shareText(message) {
    const link = message.match(/https?:\/\/\S+/)?.[0];
    const targets: ShareTarget[] = [
      {
        label: 'Copy',
        icon: 'copy-outline',
        tone: 'info',
        onSelect: () => setStringAsync(message),
      },
    ];
    if (link) {
      const onSelect = (): unknown => window.open(link, '_blank', 'noopener');
      targets.push({ label: 'Open link', icon: 'open-outline', tone: 'accent', onSelect });
    }
    return presentShareSheet(
      <Card>
        <Text selectable testID="shared-text">
          {message}
        </Text>
      </Card>,
      targets,
    );
  },

  async shareView(view) {
    const dataUri = await captureRef(view, { format: 'png', result: 'data-uri' });
    return presentShareSheet(
      <img
        data-testid="shared-image"
        alt="What will be shared"
        src={dataUri}
        style={{ alignSelf: 'center', maxWidth: '100%', maxHeight: 420, borderRadius: 16 }}
      />,
      [createSaveTarget(dataUri, 'serambi.png')],
    );
  },

  shareFile({ bytes, fileName, mimeType }) {
    const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    return presentShareSheet(
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title={fileName}
          subtitle={formatFileSize(bytes.length)}
        />
      </ListGroup>,
      [createSaveTarget(url, fileName)],
    );
  },

  removeSharedFiles: async () => undefined,
};
