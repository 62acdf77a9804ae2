import { randomUUID } from 'node:crypto';
import { calls } from '@serambi/api/modules/calls/calls.tables';
import { SnapshotsService } from '@serambi/api/modules/calls/snapshots.service';
import { accessEvents } from '@serambi/api/modules/doors/access-events.tables';
import type { CallOutcome } from '@serambi/contracts/calls';
import { addMinutes, addSeconds } from 'date-fns';
import sharp from 'sharp';
import type { DevContext } from '../api/dev-context';
import { drawVisitorScene, VISITORS } from '../stand-ins/visitor-scene';
import { SAMPLE_DOORS, SAMPLE_PANEL } from './doors';
import type { SampleEstate } from './estate';
import { getPastTime } from './sample-time';

type SampleCall = [
  residentName: keyof SampleEstate['residents'],
  daysAgo: number,
  time: string,
  outcome: CallOutcome,
  visitor: keyof typeof VISITORS,
];

const SAMPLE_CALLS: SampleCall[] = [
  ['Tan Wei Ling', 0, '11:42', 'door_opened', 'courier'],
  ['Tan Wei Ling', 1, '15:08', 'missed', 'uncle'],
  ['Marcus Lim', 2, '19:26', 'door_opened', 'friend'],
  ['Tan Wei Ling', 5, '10:15', 'answered', 'courier'],
  ['Marcus Lim', 9, '20:51', 'declined', 'uncle'],
  ['Priya Nair', 0, '12:20', 'missed', 'courier'],
  ['Priya Nair', 3, '17:34', 'door_opened', 'friend'],
];

export async function loadCallSample(
  { db, clock, application }: DevContext,
  { estateId, residents }: SampleEstate,
): Promise<void> {
  const now = clock.now();
  const panel = { id: SAMPLE_PANEL.id, estateId };
  for (const [residentName, daysAgo, time, outcome, visitor] of SAMPLE_CALLS) {
    const startedAt = getPastTime(now, daysAgo, time);
    const endedAt = addMinutes(startedAt, 1);
    const { id, unitId } = residents[residentName];
    const wasClaimed = outcome === 'answered' || outcome === 'door_opened';
    const values = {
      estateId,
      unitId,
      doorId: SAMPLE_DOORS.mainGate.id,
      residentId: wasClaimed ? id : null,
    };

    const callId = randomUUID();
    await db.insert(calls).values({
      ...values,
      id: callId,
      panelId: panel.id,
      outcome,
      startedAt,
      endedAt,
      expiresAt: endedAt,
    });
    if (outcome === 'door_opened') {
      await db
        .insert(accessEvents)
        .values({ ...values, callId, method: 'call', result: 'ok', at: addSeconds(startedAt, 20) });
    }
    const scene = Buffer.from(drawVisitorScene(VISITORS[visitor], startedAt.getMinutes()));
    await application
      .get(SnapshotsService)
      .storeSnapshot(panel, callId, await sharp(scene).jpeg().toBuffer());
  }
}
