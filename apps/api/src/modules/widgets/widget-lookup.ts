import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Authenticator } from '../../common/access/authenticator';
import { Database } from '../../common/database/database';
import { devices } from '../auth/auth.tables';
import { unitMemberColumns } from '../auth/session-lookup';
import { estates, units } from '../estates/estates.tables';
import { residents } from '../residents/residents.tables';
import { widgetCredentials } from './widgets.tables';

@Injectable()
export class WidgetLookup {
  constructor({ db }: Database, authenticator: Authenticator) {
    const selectWidget = db
      .select({
        ...unitMemberColumns,
        kind: sql<'widget'>`'widget'`,
        doorIds: widgetCredentials.doorIds,
      })
      .from(widgetCredentials)
      .innerJoin(devices, eq(devices.id, widgetCredentials.deviceId))
      .innerJoin(residents, eq(residents.id, widgetCredentials.residentId))
      .innerJoin(units, eq(units.id, residents.unitId))
      .innerJoin(estates, eq(estates.id, residents.estateId))
      .where(
        and(
          eq(widgetCredentials.tokenHash, sql.placeholder('tokenHash')),
          // These refuse a row that was inserted while its device was revoked or reassigned.
          isNull(devices.revokedAt),
          eq(devices.residentId, widgetCredentials.residentId),
        ),
      )
      .prepare('select_widget');
    authenticator.registerLookup('widget', async (tokenHash) => {
      const [actor] = await selectWidget.execute({ tokenHash });
      return actor ?? null;
    });
  }
}
