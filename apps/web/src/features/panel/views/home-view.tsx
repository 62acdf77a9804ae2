import type { PanelSettings } from '@serambi/contracts/calls';
import { PhoneOff, QrCode } from 'lucide-react';
import type { ReactElement } from 'react';
import type { PanelScreen } from '../panel-reducer';
import { KeyButton } from './key-button';
import { StatusView } from './status-view';
import { ViewHeading } from './view-heading';

const MAX_LARGE_BLOCK_COUNT = 6;

interface HomeViewProps {
  settings: PanelSettings;
  onNavigate(screen: PanelScreen): void;
}

export function HomeView({
  settings: { enabledFeatures, blocks },
  onNavigate,
}: HomeViewProps): ReactElement {
  const isLarge = blocks.length <= MAX_LARGE_BLOCK_COUNT;
  const rowCount = Math.ceil(blocks.length / (isLarge ? 3 : 4));
  const columnCount = Math.ceil(blocks.length / rowCount);
  return (
    <>
      {enabledFeatures.includes('intercom') && blocks.length > 0 ? (
        <>
          <ViewHeading title="Call a resident" message="Which block are you visiting?" />
          <div className="flex flex-wrap gap-3">
            {blocks.map((block) => (
              <KeyButton
                key={block.name}
                className={`grow flex-col gap-0 ${isLarge ? 'h-[clamp(5rem,16cqh,8rem)] text-4xl' : 'h-20'}`}
                style={{ minWidth: `${88 / columnCount}%` }}
                onClick={() => onNavigate({ name: 'dial', block, keys: '' })}
              >
                <span className="font-semibold text-base text-secondary">Block</span> {block.name}
              </KeyButton>
            ))}
          </div>
        </>
      ) : (
        <StatusView
          icon={PhoneOff}
          tone="neutral"
          title="Calls aren’t available"
          message="Please see the guardhouse."
        />
      )}
      {enabledFeatures.includes('passes') && (
        <>
          <p className="mt-4 border-t pt-8 text-lg text-secondary">
            Did your host send you a visitor pass?
          </p>
          <KeyButton
            variant="secondary"
            icon={QrCode}
            onClick={() => onNavigate({ name: 'camera' })}
          >
            Scan a pass
          </KeyButton>
        </>
      )}
    </>
  );
}
