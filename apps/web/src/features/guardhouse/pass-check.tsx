import { createIdempotencyHeaders } from '@serambi/api-client';
import { formatUnitLabel } from '@serambi/contracts/estates';
import type { StaffPass } from '@serambi/contracts/passes';
import { Banner, IconCircle } from '@serambi/ui-web';
import { Check } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { api } from '../../common/api/client';
import { getErrorText } from '../../common/api/error-text';
import { useRefetchOn } from '../../common/api/realtime';
import { useAction } from '../../common/api/use-action';
import {
  formatEntries,
  formatPassWindow,
  formatSchedule,
  formatVisitorName,
  PASS_KINDS,
} from '../passes/pass-labels';
import { getRefetchDelayMs } from '../passes/refetch-delay';
import { getPassVerdict } from './pass-verdict';
import { ShortcutButton } from './shortcut-button';
import { Verdict } from './verdict';

function PassFields({ pass }: { pass: StaffPass }): ReactElement {
  const { label, icon, tone } = PASS_KINDS[pass.kind];
  const kindDetail = pass.schedule ? formatSchedule(pass.schedule) : pass.groupTitle;
  const fields = [
    { term: 'Going to', value: formatUnitLabel(pass.unit), note: `Invited by ${pass.creatorName}` },
    ...(pass.plate ? [{ term: 'Vehicle', value: pass.plate }] : []),
    { term: 'Valid', value: formatPassWindow(pass), note: formatEntries(pass) },
  ];
  return (
    <>
      <div className="flex items-center gap-4">
        <IconCircle icon={icon} tone={tone} className="size-14 max-sm:hidden" />
        <div className="min-w-0">
          <h2 className="text-title tracking-tight">{formatVisitorName(pass)}</h2>
          {pass.visitorName && (
            <p className="text-secondary">{kindDetail ? `${label} · ${kindDetail}` : label}</p>
          )}
        </div>
      </div>
      <dl className="grid gap-x-6 gap-y-4 border-t pt-5 sm:grid-cols-2">
        {fields.map(({ term, value, note }) => (
          <div key={term} className="min-w-0 last:col-span-full">
            <dt className="text-caption text-secondary">{term}</dt>
            <dd className="text-subtitle">{value}</dd>
            {note && <dd className="text-secondary">{note}</dd>}
          </div>
        ))}
      </dl>
    </>
  );
}

interface PassCheckProps {
  initialPass: StaffPass;
  onClear: () => void;
}

/** One presentation of one pass, which can be admitted once. Mount it anew for each lookup. */
export function PassCheck({ initialPass, onClear }: PassCheckProps): ReactElement {
  const params = { path: { id: initialPass.id } };
  const { data: livePass = initialPass } = api.useQuery(
    'get',
    '/guard/passes/{id}',
    { params },
    {
      gcTime: 0,
      refetchInterval: ({ state }) => getRefetchDelayMs([state.data ?? initialPass]),
    },
  );
  useRefetchOn(['pass.updated'], ['/guard/passes/{id}']);

  // The key changes only once a response arrives, so a retry after a lost one counts no second entry.
  const [idempotencyKey, setIdempotencyKey] = useState(() => crypto.randomUUID());
  const admission = useAction({
    sendRequest: () =>
      api.http.POST('/guard/passes/{id}/admit', {
        params,
        headers: createIdempotencyHeaders(idempotencyKey),
      }),
    onSuccess: () => setIdempotencyKey(crypto.randomUUID()),
    isErrorInline: true,
  });
  const outcome = admission.data?.data;
  const isAdmitted = outcome?.result === 'ok';
  const pass = isAdmitted ? outcome.pass : livePass;
  const canAdmit = !isAdmitted && (!pass.denialReason || admission.isPending || admission.isError);

  return (
    <>
      <Verdict
        {...getPassVerdict(
          admission.isPending ? { ...pass, denialReason: null } : pass,
          isAdmitted,
        )}
      />
      <div className="flex flex-col gap-5 p-5 md:p-6">
        <PassFields pass={pass} />
        {admission.isError && <Banner tone="accent" message={getErrorText(admission.error)} />}
        <div className="sticky bottom-0 -my-3 flex flex-wrap gap-3 bg-surface py-3 [&>*]:grow max-sm:[&>*]:px-2">
          {canAdmit && (
            <ShortcutButton
              shortcut="F2"
              icon={Check}
              className="sm:basis-1/2"
              isLoading={admission.isPending}
              onClick={() => admission.mutate()}
            >
              Admit
            </ShortcutButton>
          )}
          <ShortcutButton shortcut="Escape" variant="outline" onClick={onClear}>
            Next visitor
          </ShortcutButton>
        </div>
      </div>
    </>
  );
}
