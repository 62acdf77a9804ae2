import { joinDetails } from '@serambi/contracts/common';
import { formatUnitLabel } from '@serambi/contracts/estates';
import type { StaffPass } from '@serambi/contracts/passes';
import { Badge } from '@serambi/ui-web';
import type { ComponentProps, ReactElement } from 'react';
import { formatPassWindow, getPassBadge } from '../passes/pass-labels';
import { PassSummary } from '../passes/pass-summary';

export function PassRow({
  pass,
  ...props
}: { pass: StaffPass } & ComponentProps<'button'>): ReactElement {
  const detail = (
    <>
      <p className="font-semibold text-primary">
        {joinDetails(formatUnitLabel(pass.unit), pass.plate)}
      </p>
      {formatPassWindow(pass)}
    </>
  );
  return (
    <button
      type="button"
      className="flex w-full flex-wrap items-center justify-end gap-x-3 gap-y-1 px-4 py-3 text-left -outline-offset-2 hover:bg-background active:bg-surface-muted md:px-5 [&>:first-child]:flex-[1_1_9rem]"
      {...props}
    >
      <PassSummary pass={pass} detail={detail} />
      <Badge {...getPassBadge(pass)} />
    </button>
  );
}
