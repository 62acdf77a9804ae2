import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../../../common/database/database';
import { requireFound } from '../../../common/errors/problem-error';
import { doors } from '../doors.tables';

type DoorRow = typeof doors.$inferSelect;

/** Locks the estate's current doors among `doorIds`. The lock does not block access events. */
export function lockDoors(
  tx: Transaction,
  estateId: string,
  doorIds: string[],
): Promise<DoorRow[]> {
  return tx
    .select()
    .from(doors)
    .where(and(eq(doors.estateId, estateId), inArray(doors.id, doorIds), isNull(doors.removedAt)))
    .orderBy(doors.id)
    .for('no key update');
}

export async function lockDoor(
  tx: Transaction,
  estateId: string,
  doorId: string,
): Promise<DoorRow> {
  return requireFound((await lockDoors(tx, estateId, [doorId]))[0], 'Door');
}
