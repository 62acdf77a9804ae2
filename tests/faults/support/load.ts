import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { isApiError, NetworkError } from '@serambi/api-client';
import { onTestFinished } from 'vitest';

const MAX_ROUND_COUNT = 150;
const MIN_ROUND_DURATION_MS = 150;

/**
 * Each neighbour repeatedly creates a one-entry pass, has it scanned at both gates at once, revokes
 * it and calls the lift, while the guard logs deliveries. The lobby door is left to the test.
 */
export function startLoad(client, { neighbors, doors }) {
  const acknowledged = { passes: [], revocations: [], scans: [], openings: [], deliveries: [] };
  const unexpectedErrors = [];
  let isRunning = true;

  async function recordResponse(responses, request) {
    try {
      responses.push(await request);
      return await request;
    } catch (error) {
      const isOutage = error instanceof NetworkError || isApiError(error, 'service_unavailable');
      if (!isOutage) unexpectedErrors.push(error);
      return null;
    }
  }

  async function scanPass(pass, door) {
    const scanId = randomUUID();
    return { scanId, doorId: door.id, outcome: await client.scanPass(pass, door, scanId) };
  }

  async function runVisit(resident) {
    const pass = await recordResponse(acknowledged.passes, client.createPass(resident));
    if (!pass) return;
    await Promise.all(
      [doors.mainGate, doors.sideGate].map((door) =>
        recordResponse(acknowledged.scans, scanPass(pass, door)),
      ),
    );
    const revocation = client.post(resident, `/passes/${pass.id}/revoke`);
    await recordResponse(acknowledged.revocations, revocation);
  }

  const loops = neighbors.map(async (resident) => {
    for (let round = 0; isRunning && round < MAX_ROUND_COUNT; round++) {
      await Promise.all([
        runVisit(resident),
        recordResponse(acknowledged.openings, client.openDoor(resident, doors.lift)),
        recordResponse(acknowledged.deliveries, client.logDelivery()),
        setTimeout(MIN_ROUND_DURATION_MS),
      ]);
    }
  });
  async function stopLoad() {
    isRunning = false;
    await Promise.all(loops);
  }
  onTestFinished(stopLoad);
  return { acknowledged, unexpectedErrors, stopLoad };
}
