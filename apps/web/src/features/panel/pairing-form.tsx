import { ApiError, createApiClient, createFixedCredentials } from '@serambi/api-client';
import { Banner, Button, TextField } from '@serambi/ui-web';
import { useMutation } from '@tanstack/react-query';
import { ScanLine } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { type ErrorMessages, getErrorText } from '../../common/api/error-text';
import { QrCamera } from '../../common/qr-camera/qr-camera';
import { openLocalStream, stopStream } from './local-stream';
import { PanelLayout } from './panel-layout';
import { ViewHeading } from './views/view-heading';

const TOKEN_PATTERN = /^[\w-]{1,200}$/;

const ERROR_MESSAGES: ErrorMessages = {
  unauthenticated: 'This token isn’t recognised. Check it, or register the panel again.',
  forbidden: 'This token belongs to another kind of device. Register an intercom panel.',
};

async function pairPanel(token: string): Promise<string> {
  if (!TOKEN_PATTERN.test(token)) throw new ApiError({ status: 401, code: 'unauthenticated' });
  const { http } = createApiClient({ serverUrl: '', credentials: createFixedCredentials(token) });
  await http.GET('/hardware/panel');
  // The installer, rather than the first visitor, answers the browser's permission prompts.
  stopStream(await openLocalStream(navigator.mediaDevices));
  return token;
}

interface PairingFormProps {
  wasRevoked: boolean;
  onPaired(token: string): void;
}

export function PairingForm({ wasRevoked, onPaired }: PairingFormProps): ReactElement {
  const [token, setToken] = useState('');
  const [isCameraShown, setIsCameraShown] = useState(false);
  const pairing = useMutation({
    mutationFn: pairPanel,
    onSuccess: (pairedToken) => onPaired(pairedToken),
  });

  function pairByScan(text: string): void {
    setIsCameraShown(false);
    pairing.mutate(text);
  }

  return (
    <PanelLayout overline="Set-up" title="Intercom panel">
      <ViewHeading
        title="Pair this tablet"
        message="In the console, open Devices and register an intercom panel. Then scan its QR code or enter its token."
      />
      {wasRevoked && (
        <Banner
          tone="warning"
          message="Management has revoked this panel. Visitors, please see the guardhouse."
        />
      )}
      {isCameraShown ? (
        <QrCamera
          facingMode="user"
          className="max-h-[40cqh]"
          fallbackMessage="Enter the token instead."
          onScan={pairByScan}
        />
      ) : (
        <Button
          variant="outline"
          size="large"
          icon={ScanLine}
          onClick={() => setIsCameraShown(true)}
        >
          Scan the QR code
        </Button>
      )}
      <form
        className="flex flex-col gap-4"
        onSubmit={(event) => {
          event.preventDefault();
          pairing.mutate(token.trim());
        }}
      >
        <TextField
          label="Token"
          autoComplete="off"
          autoCapitalize="none"
          spellCheck={false}
          value={token}
          error={pairing.error ? getErrorText(pairing.error, ERROR_MESSAGES) : undefined}
          onChange={(event) => setToken(event.target.value)}
        />
        <Button type="submit" size="large" disabled={!token.trim()} isLoading={pairing.isPending}>
          Pair
        </Button>
      </form>
    </PanelLayout>
  );
}
