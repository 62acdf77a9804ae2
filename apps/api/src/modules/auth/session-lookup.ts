import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { Authenticator } from '../../common/access/authenticator';
import { Database, type Executor } from '../../common/database/database';
import { createBatchLookup } from '../../common/database/query-helpers';
import { Clock } from '../../ports';
import { estates, units } from '../estates/estates.tables';
import { residents } from '../residents/residents.tables';
import { staffAccounts } from '../staff/staff.tables';
import { devices } from './auth.tables';

/** The fields of a UnitMember, from devices joined to residents, units and estates. */
export const unitMemberColumns = {
  id: residents.id,
  estateId: residents.estateId,
  enabledFeatures: estates.enabledFeatures,
  deviceId: devices.id,
  role: residents.role,
  status: residents.status,
  unitId: residents.unitId,
  block: units.block,
  unitNumber: units.number,
  unitAccessStatus: units.accessStatus,
  unitJoinedAt: residents.unitJoinedAt,
};

const isLiveSession = and(
  sql`${devices.sessionTokenHash} = any(${sql.placeholder('tokenHashes')})`,
  gt(devices.sessionExpiresAt, sql.placeholder('now')),
  isNull(devices.revokedAt),
);

/** The first use of a rotated session token proves that the device holds the new pair. */
async function confirmRotations(db: Executor, sessions: { tokenHash: string }[]): Promise<void> {
  if (sessions.length === 0) return;
  const tokenHashes = sessions.map((session) => session.tokenHash);
  await db
    .update(devices)
    .set({ retryKeyHash: null })
    .where(inArray(devices.sessionTokenHash, tokenHashes));
}

/** Checks the device row on every request, so that a revocation takes effect at once. */
@Injectable()
export class SessionLookup {
  constructor({ db }: Database, clock: Clock, authenticator: Authenticator) {
    const selectResidents = db
      .select({
        ...unitMemberColumns,
        kind: sql<'resident'>`'resident'`,
        isRotationPending: isNotNull(devices.retryKeyHash),
        tokenHash: devices.sessionTokenHash,
      })
      .from(devices)
      .innerJoin(residents, eq(residents.id, devices.residentId))
      .innerJoin(units, eq(units.id, residents.unitId))
      .innerJoin(estates, eq(estates.id, residents.estateId))
      .where(isLiveSession)
      .prepare('select_resident_sessions');
    authenticator.registerLookup(
      'session',
      createBatchLookup(
        async (tokenHashes) => {
          const actors = await selectResidents.execute({ tokenHashes, now: clock.now() });
          await confirmRotations(
            db,
            actors.filter((actor) => actor.isRotationPending),
          );
          return actors;
        },
        (actor) => actor.tokenHash,
      ),
    );

    const selectStaff = db
      .select({
        kind: staffAccounts.role,
        id: staffAccounts.id,
        estateId: staffAccounts.estateId,
        enabledFeatures: estates.enabledFeatures,
        deviceId: devices.id,
        sessionExpiresAt: devices.sessionExpiresAt,
        tokenHash: devices.sessionTokenHash,
      })
      .from(devices)
      .innerJoin(staffAccounts, eq(staffAccounts.id, devices.staffId))
      .innerJoin(estates, eq(estates.id, staffAccounts.estateId))
      .where(and(isLiveSession, isNull(staffAccounts.removedAt)))
      .prepare('select_staff_sessions');
    authenticator.registerLookup(
      'staff',
      createBatchLookup(
        (tokenHashes) => selectStaff.execute({ tokenHashes, now: clock.now() }),
        (actor) => actor.tokenHash,
      ),
    );
  }
}
