import { hash } from 'node:crypto';
import { accessEvents } from '@serambi/api/modules/doors/access-events.tables';
import { DAY_MS, HOUR_MS, toEstateTime } from '@serambi/contracts/common';
import { startOfDay } from 'date-fns';
import type { DevContext } from '../api/dev-context';
import type { SampleEstate } from './estate';
import { RESIDENT_LOGINS } from './test-logins';

const HISTORY_DAY_COUNT = 30;
const DOOR_INTERVAL_MS = 95_000;

interface RouteDoor {
  id: string;
  block?: string;
  isPerimeter: boolean;
}

/** Returns a number from 0 to 1 that `seed` determines. */
function getFraction(...seed: unknown[]): number {
  return hash('sha256', seed.join(), 'buffer').readUInt32BE() / 2 ** 32;
}

/** On most days a resident comes home once: a perimeter door, then the lobby and the lift. */
function listDayOpenings(name: string, doors: RouteDoor[], dayStartMs: number) {
  const drawFraction = (purpose: string): number => getFraction(name, dayStartMs, purpose);
  if (drawFraction('absence') < 0.3) return [];
  const entrances = doors.filter((door) => door.isPerimeter);
  const entrance = entrances[Math.floor(drawFraction('entrance') * entrances.length)];
  const route = [
    entrance,
    ...doors.filter((door) => !door.isPerimeter && drawFraction(door.id) < 0.5),
  ];
  const arrivalMs = dayStartMs + (7 + 15 * Math.sqrt(drawFraction('time'))) * HOUR_MS;
  return route.map((door, index) => ({
    doorId: door?.id,
    method: drawFraction('method') < 0.3 ? ('widget' as const) : ('app' as const),
    ...(drawFraction(`result ${index}`) < 0.01
      ? ({ result: 'offline', reason: 'agent_absent' } as const)
      : ({ result: 'ok' } as const)),
    at: new Date(arrivalMs + index * DOOR_INTERVAL_MS),
  }));
}

export async function insertSampleOpenings(
  { db, clock }: DevContext,
  { estateId, residents }: SampleEstate,
  doors: RouteDoor[],
): Promise<void> {
  const now = clock.now();
  const todayStartMs = startOfDay(toEstateTime(now)).getTime();
  for (const { id, name, unitId, block } of Object.values(residents)) {
    if (name === RESIDENT_LOGINS.suspended.name) continue;
    const grantedDoors = doors.filter((door) => (door.block ?? block) === block);
    const rows = Array.from(
      { length: HISTORY_DAY_COUNT },
      (_, index) => todayStartMs - index * DAY_MS,
    )
      .flatMap((dayStartMs) => listDayOpenings(name, grantedDoors, dayStartMs))
      .filter(({ at }) => at < now);
    await db
      .insert(accessEvents)
      .values(rows.map((row) => ({ ...row, estateId, unitId, residentId: id })));
  }
}
