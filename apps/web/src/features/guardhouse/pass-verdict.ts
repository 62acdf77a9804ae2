import type { DeniedReason } from '@serambi/contracts/doors';
import { ACCESS_REASON_LABELS } from '@serambi/contracts/logs';
import type { StaffPass } from '@serambi/contracts/passes';
import { CircleCheck, Clock, OctagonX, UserCheck } from 'lucide-react';
import { formatCount } from '../../common/format';
import type { VerdictProps } from './verdict';

const NEXT_STEPS: Partial<Record<DeniedReason, string>> = {
  not_started: 'Check the time below, or ask them to call their host.',
  used_up: 'Their host can add an entry in the app.',
  pass_paused: 'Their host can resume it in the app.',
  unit_inactive: 'Refer them to the management office.',
};

export function getPassVerdict(pass: StaffPass, isAdmitted: boolean): VerdictProps {
  const entriesLeft = `${formatCount(pass.maxEntries - pass.usedEntries, 'entry', 'entries')} left.`;
  if (isAdmitted) {
    return {
      tone: 'info',
      icon: UserCheck,
      title: 'Admitted',
      message: `The entry is recorded. ${entriesLeft}`,
    };
  }
  const reason = pass.denialReason;
  if (!reason)
    return { tone: 'success', icon: CircleCheck, title: 'Valid pass', message: entriesLeft };
  return {
    ...(reason === 'not_started'
      ? { tone: 'warning', icon: Clock }
      : { tone: 'accent', icon: OctagonX }),
    title: ACCESS_REASON_LABELS[reason],
    message: NEXT_STEPS[reason] ?? 'They need a new pass from their host.',
  };
}
