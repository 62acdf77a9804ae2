import { Injectable } from '@nestjs/common';
import type { EmailCodeInput } from '@serambi/contracts/auth';
import type { Profile, RequestEmailCodeInput } from '@serambi/contracts/residents';
import { secondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import type { ResidentActor } from '../../common/access/actor';
import { mapConstraintErrors } from '../../common/database/constraint-errors';
import { Database } from '../../common/database/database';
import { createFieldError } from '../../common/errors/problem-error';
import {
  type RateLimiter,
  RateLimiterFactory,
} from '../../common/rate-limits/rate-limiter-factory';
import { Clock } from '../../ports';
import { OneTimeCodesService } from '../auth/one-time-codes.service';
import { ProfileService } from './profile.service';
import { residents } from './residents.tables';

/** Confirming needs both the resident's session and the mailbox, so a mistyped email is harmless. */
@Injectable()
export class EmailConfirmationService {
  private readonly sendsPerDevice: RateLimiter;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly codes: OneTimeCodesService,
    private readonly profiles: ProfileService,
    factory: RateLimiterFactory,
  ) {
    this.sendsPerDevice = factory.createLimiter({
      name: 'email-codes-per-device',
      limit: 10,
      windowSeconds: secondsInHour,
    });
  }

  async requestCode(
    actor: ResidentActor,
    { email, language }: RequestEmailCodeInput,
    ipAddress: string,
  ): Promise<void> {
    await this.sendsPerDevice.consume(actor.deviceId);
    await this.codes.sendCode({
      purpose: `email-confirmation:${actor.id}`,
      identifier: email,
      ipAddress,
      language,
    });
  }

  async confirmEmail({ id }: ResidentActor, { email, code }: EmailCodeInput): Promise<Profile> {
    await this.codes.verifyCode({ purpose: `email-confirmation:${id}`, identifier: email }, code);
    await this.database.db
      .update(residents)
      .set({ email, emailConfirmedAt: this.clock.now() })
      .where(eq(residents.id, id))
      .catch(
        mapConstraintErrors({ residents_email_key: createFieldError('email', 'email_taken') }),
      );
    return this.profiles.getProfile(id);
  }
}
