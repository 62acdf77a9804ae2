import type { StaffPass } from '@serambi/contracts/passes';
import { IconCircle, Summary } from '@serambi/ui-web';
import type { ReactElement, ReactNode } from 'react';
import { formatVisitorName, PASS_KINDS } from './pass-labels';

export function PassSummary({
  pass,
  detail,
}: {
  pass: StaffPass;
  detail: ReactNode;
}): ReactElement {
  const { icon, tone } = PASS_KINDS[pass.kind];
  return (
    <Summary
      leading={<IconCircle icon={icon} tone={tone} />}
      title={formatVisitorName(pass)}
      detail={detail}
    />
  );
}
