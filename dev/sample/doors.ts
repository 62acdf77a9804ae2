import { hashToken } from '@serambi/api/common/access/tokens';
import { deriveId } from '@serambi/api/common/http/parameters';
import { hardwareDevices } from '@serambi/api/modules/doors/doors.tables';
import type { DoorKind, HardwareKind } from '@serambi/contracts/doors';
import { addMinutes } from 'date-fns';
import { and, eq, isNull } from 'drizzle-orm';
import type { DevContext } from '../api/dev-context';
import { connectDoorAgent } from '../fixtures/door-agent';
import { createGrantedDoor } from '../fixtures/doors';
import { insertSampleOpenings } from './door-openings';
import type { SampleEstate } from './estate';

interface SampleDevice {
  id: string;
  kind: HardwareKind;
  name: string;
  doorId?: string;
  token: string;
}

function defineDevice(kind: HardwareKind, name: string, doorId?: string): SampleDevice {
  const id = deriveId('sample', 'hardware', name);
  return { id, kind, name, doorId, token: `hardware_sample-${id}` };
}

/** A door with a `block` is granted to that block alone. */
function defineDoor(name: string, kind: DoorKind, block?: string) {
  const id = deriveId('sample', 'door', name);
  const isPerimeter = kind === 'gate' || kind === 'carpark';
  return {
    id,
    name,
    kind,
    block,
    isPerimeter,
    reader: defineDevice('reader', `${name} reader`, id),
  };
}

export const SAMPLE_DOORS = {
  mainGate: defineDoor('Main gate', 'gate'),
  lobby12: defineDoor('Block 12 lobby', 'door', '12'),
  lift12: defineDoor('Lift A', 'lift', '12'),
  lobby14: defineDoor('Block 14 lobby', 'door', '14'),
  lift14: defineDoor('Lift B', 'lift', '14'),
  lobby16: defineDoor('Block 16 lobby', 'door', '16'),
  lift16: defineDoor('Lift C', 'lift', '16'),
  carpark: defineDoor('Carpark', 'carpark'),
  sideGate: defineDoor('Side gate', 'gate', '16'),
};

export const SAMPLE_PANEL = defineDevice('panel', 'Main gate', SAMPLE_DOORS.mainGate.id);
export const SAMPLE_AGENT = defineDevice('door_agent', 'Guardhouse computer');

export async function loadDoorSample(context: DevContext, estate: SampleEstate): Promise<void> {
  const { estateId, createdAt } = estate;
  const sampleDoors = Object.values(SAMPLE_DOORS);
  const insertDevices = (devices: SampleDevice[]): Promise<unknown> =>
    context.db.insert(hardwareDevices).values(
      devices.map(({ token, ...device }) => ({
        ...device,
        estateId,
        createdAt,
        tokenHash: hashToken(token),
      })),
    );

  await insertDevices([SAMPLE_AGENT]);
  for (const [index, { block, reader: _reader, ...door }] of sampleDoors.entries()) {
    const settings = { estateId, isVisitorAccessible: true, controllerId: SAMPLE_AGENT.id };
    await createGrantedDoor(
      context,
      { ...door, ...settings, createdAt: addMinutes(createdAt, index) },
      block,
    );
  }
  await insertDevices([SAMPLE_PANEL, ...sampleDoors.map((door) => door.reader)]);
  await insertSampleOpenings(context, estate, sampleDoors);
}

/** Connects the sample estate's door agent. Runs at every start, once the API listens. */
export async function connectSampleDoors(context: DevContext): Promise<void> {
  const isSampleAgent = and(
    eq(hardwareDevices.id, SAMPLE_AGENT.id),
    isNull(hardwareDevices.revokedAt),
  );
  if (await context.db.$count(hardwareDevices, isSampleAgent)) {
    await connectDoorAgent(context, SAMPLE_AGENT);
  }
}
