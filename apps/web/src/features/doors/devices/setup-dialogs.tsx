import { API_BASE_PATH } from '@serambi/contracts/common';
import type { Door, HardwareDevice, HardwareRegistration } from '@serambi/contracts/doors';
import { Banner, Button, Dialog } from '@serambi/ui-web';
import { Download } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { CopyableText } from './copyable-text';

type Connection = Pick<HardwareRegistration, 'serverUrl' | 'token' | 'doorIds'>;

const CONFIG_FILE_NAME = 'door-agent.json';

// The agent refuses to start until the installer has replaced this address.
const RELAY_TEMPLATE = {
  type: 'shelly',
  url: 'http://<relay address>',
  switch: 0,
  pulseSeconds: 3,
};

function AgentConfig({
  connection: { serverUrl, token, doorIds },
  doors,
}: {
  connection: Connection;
  doors: Door[];
}): ReactElement {
  const agentDoors = doors
    .filter(({ id }) => doorIds.includes(id))
    .map(({ id, name }) => ({ id, name, relay: RELAY_TEMPLATE }));
  const configText = JSON.stringify({ serverUrl, token, doors: agentDoors }, null, 2);
  return (
    <>
      <div className="flex flex-wrap items-center gap-3">
        <p className="flex-[1_1_16rem]">
          Save this file on the agent’s computer, fill in each relay’s address, and start the agent.
        </p>
        <Button asChild variant="outline" icon={Download}>
          <a
            href={`data:application/json,${encodeURIComponent(configText)}`}
            download={CONFIG_FILE_NAME}
          >
            Download file
          </a>
        </Button>
      </div>
      <CopyableText label={CONFIG_FILE_NAME} text={configText} />
    </>
  );
}

interface SetupDialogProps<Device> {
  device: Device;
  doors: Door[];
  onClose: () => void;
}

export function TokenDialog({
  device,
  doors,
  onClose,
}: SetupDialogProps<HardwareRegistration>): ReactElement {
  const { kind, name, token, serverUrl } = device;
  return (
    <Dialog
      requiresExplicitClose
      title={`Set up ${name}`}
      className="max-w-2xl"
      footer={<Button onClick={onClose}>I’ve saved the token</Button>}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        message="The token is shown only this once. Keep it as safe as a key."
      />
      <CopyableText label="Token" text={token} />
      {kind === 'door_agent' && <AgentConfig connection={device} doors={doors} />}
      {kind === 'reader' && (
        <CopyableText
          label="Address for scans"
          text={`${serverUrl}${API_BASE_PATH}/hardware/scans`}
        />
      )}
      {kind === 'panel' && (
        <>
          <CopyableText label="Address for the tablet" text={`${serverUrl}/panel`} />
          <div className="flex flex-wrap items-center gap-4">
            <QRCodeSVG
              title="Pairing QR"
              value={token}
              size={176}
              marginSize={4}
              className="rounded-control border"
            />
            <p className="flex-[1_1_12rem]">
              Open that address on the tablet, choose “Scan the QR code”, and show it this code.
            </p>
          </div>
        </>
      )}
    </Dialog>
  );
}

export function AgentConfigDialog({
  device: { name, doorIds },
  doors,
  onClose,
}: SetupDialogProps<HardwareDevice>): ReactElement {
  return (
    <Dialog
      title={`Configuration for ${name}`}
      description="Keep the token that is in its current file. If that is lost, register a new agent and revoke this one."
      className="max-w-2xl"
      onClose={onClose}
    >
      <AgentConfig
        connection={{ serverUrl: window.location.origin, token: '<current token>', doorIds }}
        doors={doors}
      />
    </Dialog>
  );
}
