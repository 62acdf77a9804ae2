import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { lt, sql } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import { JobQueue } from '../../common/jobs/job-queue';
import { Clock } from '../../ports';
import { devices, oneTimeCodes, registrationTokens } from './auth.tables';
import { DevicesService } from './devices.service';

const REVOKED_DEVICE_DAYS = 30;
const deviceExpiry = sql`coalesce(${devices.refreshExpiresAt}, ${devices.sessionExpiresAt})`;

/** Deletes dead credentials, and revokes expired devices so that their pushes stop. */
@Injectable()
export class CredentialRetention {
  constructor(
    database: Database,
    clock: Clock,
    jobQueue: JobQueue,
    devicesService: DevicesService,
  ) {
    jobQueue.scheduleJob('auth:expire-credentials', '11 * * * *', async () => {
      const now = clock.now();
      await database.db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now));
      await database.db.delete(registrationTokens).where(lt(registrationTokens.expiresAt, now));
      await database.db
        .delete(devices)
        .where(lt(devices.revokedAt, subDays(now, REVOKED_DEVICE_DAYS)));
      await database.runTransaction((tx) =>
        devicesService.revokeDevices(tx, [
          lt(devices.sessionExpiresAt, now),
          lt(deviceExpiry, now),
        ]),
      );
    });
  }
}
