import { Card, Tabs } from '@serambi/ui-web';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ExpectedVisitors } from './expected-visitors';
import { LookupForm } from './lookup-form';
import { LookupResult } from './lookup-result';
import { RecentLogs } from './recent-logs';
import { usePassLookup } from './use-pass-lookup';

const TABS = [
  { value: 'expected', label: 'Expected today' },
  { value: 'logged', label: 'Logged' },
] as const;

export function PassWorkspace({ logButtons }: { logButtons: ReactNode }): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const lookup = usePassLookup(() => {
    window.scrollTo(0, 0);
    // On a touch screen, focusing would raise the keyboard over the result.
    if (!window.matchMedia('(pointer: coarse)').matches) inputRef.current?.focus();
  });
  const [isCameraOn, setIsCameraOn] = useState(false);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('expected');

  function toggleCamera(): void {
    if (!isCameraOn) lookup.clearLookup();
    setIsCameraOn(!isCameraOn);
  }

  return (
    <div className="grid items-start gap-6 lg:grid-cols-[7fr_5fr]">
      <div className="flex min-w-0 flex-col gap-4 lg:sticky lg:top-20">
        <LookupForm
          inputRef={inputRef}
          isCameraOn={isCameraOn}
          onSubmit={lookup.lookUpPasses}
          onToggleCamera={toggleCamera}
        />
        <section aria-label="Result">
          <Card className="gap-0 overflow-clip p-0">
            <LookupResult {...lookup} isCameraOn={isCameraOn} />
          </Card>
        </section>
      </div>
      <div className="flex min-w-0 flex-col gap-4">
        {logButtons}
        <Tabs label="Visitors" tabs={TABS} value={tab} onValueChange={setTab}>
          {tab === 'expected' ? <ExpectedVisitors onSelect={lookup.showPass} /> : <RecentLogs />}
        </Tabs>
      </div>
    </div>
  );
}
