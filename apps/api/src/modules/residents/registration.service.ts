import { Injectable } from '@nestjs/common';
import type { SessionTokens } from '@serambi/contracts/auth';
import type {
  ApplicationInput,
  Profile,
  RegisterResidentInput,
} from '@serambi/contracts/residents';
import { secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { mapConstraintErrors } from '../../common/database/constraint-errors';
import { Database, type Transaction } from '../../common/database/database';
import { ProblemError } from '../../common/errors/problem-error';
import {
  type RateLimiter,
  RateLimiterFactory,
} from '../../common/rate-limits/rate-limiter-factory';
import { buildOtherDevicesFilter, DevicesService } from '../auth/devices.service';
import { RegistrationTokensService } from '../auth/registration-tokens.service';
import { SessionsService } from '../auth/sessions.service';
import { resolveUnitId } from '../estates/unit-queries';
import { ProfileService } from './profile.service';
import { ResidenciesService } from './residencies.service';
import { type ResidentRow, residents } from './residents.tables';

@Injectable()
export class RegistrationService {
  private readonly resubmissions: RateLimiter;

  constructor(
    private readonly database: Database,
    private readonly devices: DevicesService,
    private readonly profiles: ProfileService,
    private readonly registrationTokens: RegistrationTokensService,
    private readonly residencies: ResidenciesService,
    private readonly sessions: SessionsService,
    factory: RateLimiterFactory,
  ) {
    this.resubmissions = factory.createLimiter({
      name: 'resubmissions',
      limit: 20,
      windowSeconds: secondsInHour,
    });
  }

  registerResident({
    registrationToken,
    ...application
  }: RegisterResidentInput): Promise<SessionTokens> {
    return this.database.runTransaction(async (tx) => {
      const { mobile, device } = await this.registrationTokens.consumeToken(tx, registrationToken);
      const resident = await this.submitApplication(tx, application, mobile).catch(
        mapConstraintErrors({
          residents_mobile_key: new ProblemError(
            'registration_expired',
            'mobile already has an account',
          ),
        }),
      );
      return this.sessions.createResidentSession(tx, resident.id, device);
    });
  }

  async resubmitApplication(actor: ResidentActor, application: ApplicationInput): Promise<Profile> {
    await this.resubmissions.consume(actor.deviceId);
    const resident = await this.database.runTransaction(async (tx) => {
      const previous = await this.residencies.lockResident(tx, [eq(residents.id, actor.id)]);
      if (!previous || previous.status === 'approved') {
        throw new ProblemError('conflict', 'status must be pending, rejected or removed');
      }
      // The number may have changed hands, and an approval must not admit its previous holder.
      await this.devices.revokeDevices(tx, buildOtherDevicesFilter(actor));
      return this.submitApplication(tx, application, previous.mobile, previous);
    });
    return this.profiles.getProfile(resident.id);
  }

  private async submitApplication(
    tx: Transaction,
    { block, unitNumber, ...details }: ApplicationInput,
    mobile: string,
    previous?: ResidentRow,
  ): Promise<ResidentRow> {
    const unitId = await resolveUnitId(tx, { estateId: details.estateId, block, unitNumber });
    return this.residencies.submitApplication(tx, { ...details, unitId, mobile }, previous);
  }
}
