import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Authenticator } from '../../../common/access/authenticator';
import { Database } from '../../../common/database/database';
import { createBatchLookup } from '../../../common/database/query-helpers';
import { estates } from '../../estates/estates.tables';
import { hardwareDoorIds } from '../door-sql';
import { hardwareDevices } from '../doors.tables';

/** Authenticates door agents, readers and panels. */
@Injectable()
export class HardwareLookup {
  constructor({ db }: Database, authenticator: Authenticator) {
    const selectDevices = db
      .select({
        kind: hardwareDevices.kind,
        id: hardwareDevices.id,
        estateId: hardwareDevices.estateId,
        enabledFeatures: estates.enabledFeatures,
        doorIds: hardwareDoorIds,
        tokenHash: hardwareDevices.tokenHash,
      })
      .from(hardwareDevices)
      .innerJoin(estates, eq(estates.id, hardwareDevices.estateId))
      .where(
        and(
          sql`${hardwareDevices.tokenHash} = any(${sql.placeholder('tokenHashes')})`,
          isNull(hardwareDevices.revokedAt),
        ),
      )
      .prepare('select_hardware_devices');
    authenticator.registerLookup(
      'hardware',
      createBatchLookup(
        (tokenHashes) => selectDevices.execute({ tokenHashes }),
        (actor) => actor.tokenHash,
      ),
    );
  }
}
