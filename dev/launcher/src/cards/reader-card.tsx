import { createApiClient, createFixedCredentials } from '@serambi/api-client';
import type { AccessOutcome, AccessResult } from '@serambi/contracts/doors';
import { ACCESS_REASON_LABELS, ACCESS_RESULT_LABELS } from '@serambi/contracts/logs';
import { Banner, Button, Card, SelectField, TextField, type Tone } from '@serambi/ui-web';
import { getErrorText } from '@serambi/web/src/common/api/error-text';
import { useMutation } from '@tanstack/react-query';
import { ScanLine, SquareArrowOutUpRight } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import type { LauncherSettings, ScannablePass } from '../../../api/routes/launcher-types';
import { useDevQuery } from '../dev-routes';

const RESULT_TONES: Record<AccessResult, Tone> = {
  ok: 'success',
  denied: 'accent',
  offline: 'warning',
};

async function scanCode(readerToken: string, code: string): Promise<AccessOutcome | undefined> {
  const { http } = createApiClient({
    serverUrl: '',
    credentials: createFixedCredentials(readerToken),
  });
  return (await http.POST('/hardware/scans', { body: { scanId: crypto.randomUUID(), code } })).data;
}

function describeOutcome({ result, reason }: AccessOutcome): string {
  return ACCESS_RESULT_LABELS[result] + (reason ? ` · ${ACCESS_REASON_LABELS[reason]}` : '');
}

export function ReaderCard({ readers }: Pick<LauncherSettings, 'readers'>): ReactElement {
  const passes = useDevQuery<{ items: ScannablePass[] }>('/passes').data?.items ?? [];
  const newestPassId = passes[0]?.id;
  const [readerToken, setReaderToken] = useState(readers[0]?.token ?? '');
  const [typedCode, setTypedCode] = useState('');
  // A selection lasts until a newer pass is created, which is then the one to scan.
  const [selection, setSelection] = useState<{ passId?: string; newestPassId?: string }>({});
  const passId = selection.newestPassId === newestPassId ? selection.passId : newestPassId;
  const pass = passes.find(({ id }) => id === passId);
  const scan = useMutation({ mutationFn: () => scanCode(readerToken, pass?.code ?? typedCode) });

  return (
    <Card title="Pass reader" description="Presents a visitor’s QR code at a door.">
      <form
        className="grid grid-cols-5 gap-3"
        onChange={scan.reset}
        onSubmit={(event) => {
          event.preventDefault();
          scan.mutate();
        }}
      >
        <SelectField
          label="Pass"
          className="col-span-3"
          emptyLabel="Type a code"
          options={passes.map(({ id, visitorName, unitLabel }) => ({
            value: id,
            label: `${visitorName ?? 'Delivery'} · ${unitLabel}`,
          }))}
          value={pass?.id ?? ''}
          onChange={(event) => setSelection({ passId: event.target.value, newestPassId })}
        />
        <SelectField
          label="Door"
          className="col-span-2"
          options={readers.map(({ doorName, token }) => ({ value: token, label: doorName }))}
          value={readerToken}
          onChange={(event) => setReaderToken(event.target.value)}
        />
        {!pass && (
          <TextField
            label="QR code text"
            className="col-span-full"
            value={typedCode}
            onChange={(event) => setTypedCode(event.target.value)}
          />
        )}
        <div className="col-span-full flex flex-wrap gap-3">
          <Button type="submit" className="grow" icon={ScanLine} isLoading={scan.isPending}>
            Scan
          </Button>
          {pass && (
            <Button asChild variant="outline" icon={SquareArrowOutUpRight}>
              <a href={pass.url} target="_blank" rel="noreferrer">
                Visitor’s page
              </a>
            </Button>
          )}
        </div>
      </form>
      {scan.data && (
        <Banner tone={RESULT_TONES[scan.data.result]} message={describeOutcome(scan.data)} />
      )}
      {scan.error && <Banner tone="accent" message={getErrorText(scan.error)} />}
    </Card>
  );
}
