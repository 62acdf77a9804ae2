import type { Pass, PassGroup } from '@serambi/contracts/passes';
import { router } from 'expo-router';
import type { PassFormValues } from './pass-form-values';

type Prefill = { [Name in keyof PassFormValues]?: PassFormValues[Name] | null };

export function openPassForm(prefill: Prefill): void {
  const entries = Object.entries(prefill).flatMap(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  router.navigate({ pathname: '/passes/new', params: Object.fromEntries(entries) });
}

/** One guest of a party is invited again as an ordinary guest. */
export function copyPass({ kind, visitorName, plate, maxEntries, doorIds, schedule }: Pass): void {
  openPassForm({
    kind: kind === 'group' ? 'guest' : kind,
    visitorName,
    plate,
    maxEntries,
    doorIds,
    weekdays: schedule?.weekdays,
    startTime: schedule?.startTime,
    endTime: schedule?.endTime,
  });
}

/** Leaves out the guests who were revoked individually. */
export function copyGroup({ title, guests, revokedAt }: PassGroup): void {
  const invitedGuests = guests.filter((guest) => !guest.revokedAt || guest.revokedAt === revokedAt);
  openPassForm({
    kind: 'group',
    title,
    guestNames: invitedGuests.flatMap((guest) => guest.visitorName ?? []).join('\n'),
    doorIds: guests[0]?.doorIds,
  });
}
