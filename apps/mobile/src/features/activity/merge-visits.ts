import type { ActivityItem } from '@serambi/contracts/activity';
import { VISIT_DURATION_MS } from '@serambi/contracts/passes';

type PassUse = ActivityItem<'pass'> & { laterDoorNames: string[] };
export type MergedActivityItem = ActivityItem & { laterDoorNames?: string[] };

function continuesVisit(arrival: PassUse, { at, door }: ActivityItem<'pass'>): boolean {
  return (
    (door?.kind === 'door' || door?.kind === 'lift') &&
    ![arrival.door?.name, ...arrival.laterDoorNames].includes(door.name) &&
    Date.parse(at) - Date.parse(arrival.at) < VISIT_DURATION_MS
  );
}

/** Merges a visitor's lobby and lift into their arrival. `items` are ordered newest first. */
export function mergeVisits(items: readonly ActivityItem[]): MergedActivityItem[] {
  const arrivalsByPassId = new Map<string, PassUse>();
  const mergedItems: MergedActivityItem[] = [];
  for (const item of [...items].reverse()) {
    if (item.type !== 'pass' || item.reason || !item.pass) {
      mergedItems.push(item);
      continue;
    }
    const arrival = arrivalsByPassId.get(item.pass.id);
    if (arrival && item.door && continuesVisit(arrival, item)) {
      arrival.laterDoorNames.push(item.door.name);
      continue;
    }
    const newArrival = { ...item, laterDoorNames: [] };
    arrivalsByPassId.set(item.pass.id, newArrival);
    mergedItems.push(newArrival);
  }
  return mergedItems.reverse();
}
