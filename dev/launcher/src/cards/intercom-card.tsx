import { Banner, Card } from '@serambi/ui-web';
import { Panel } from '@serambi/web/src/features/panel/panel';
import { type ReactElement, useState } from 'react';
import type { LauncherSettings } from '../../../api/routes/launcher-types';
import { standInDevices } from '../intercom/stand-in-devices';

export function IntercomCard({ panelToken }: Pick<LauncherSettings, 'panelToken'>): ReactElement {
  const [isRevoked, setIsRevoked] = useState(false);
  return (
    <Card
      title="Intercom"
      description="The gate’s panel, with a drawn visitor for its camera. Wei Ling and Marcus live in Block 12, #05-12."
    >
      {isRevoked ? (
        <Banner tone="warning" message="The sample estate’s panel has been revoked." />
      ) : (
        <div className="h-[880px] overflow-hidden rounded-[36px] border-[12px] border-inverse-surface [zoom:0.62]">
          <Panel
            token={panelToken}
            mediaDevices={standInDevices}
            onRevoked={() => setIsRevoked(true)}
          />
        </div>
      )}
    </Card>
  );
}
