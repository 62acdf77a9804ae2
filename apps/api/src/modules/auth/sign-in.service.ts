import { Injectable } from '@nestjs/common';
import {
  isEmailIdentifier,
  type RequestCodeInput,
  type Verification,
  type VerifyCodeInput,
} from '@serambi/contracts/auth';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { Database, type Executor } from '../../common/database/database';
import { createFieldError } from '../../common/errors/problem-error';
import { EventBus } from '../../common/events/event-bus';
import { residents } from '../residents/residents.tables';
import { OneTimeCodesService } from './one-time-codes.service';
import { RegistrationTokensService } from './registration-tokens.service';
import { SessionsService } from './sessions.service';

const CODE_PURPOSE = 'resident-sign-in';

/** An email identifies an account only once it is confirmed. */
async function findResidentId(executor: Executor, identifier: string): Promise<string | undefined> {
  const isMatch = isEmailIdentifier(identifier)
    ? and(eq(residents.email, identifier), isNotNull(residents.emailConfirmedAt))
    : eq(residents.mobile, identifier);
  const [resident] = await executor
    .select({ id: residents.id })
    .from(residents)
    .where(and(isMatch, isNull(residents.closedAt)))
    // A deletion request waits for this sign-in, and then revokes its device too.
    .for('share');
  return resident?.id;
}

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly eventBus: EventBus,
    private readonly codes: OneTimeCodesService,
    private readonly registrationTokens: RegistrationTokensService,
    private readonly sessions: SessionsService,
  ) {}

  async requestCode(input: RequestCodeInput, ipAddress: string): Promise<void> {
    const request = { ...input, purpose: CODE_PURPOSE, ipAddress } as const;
    // Every mobile number gets a code, because registration starts with one.
    if (!isEmailIdentifier(input.identifier)) return this.codes.sendCode(request);
    const residentId = await findResidentId(this.database.db, input.identifier);
    await this.codes.sendCodeToAccount(request, residentId !== undefined);
  }

  async verifyCode({ identifier, code, device }: VerifyCodeInput): Promise<Verification> {
    await this.codes.verifyCode({ purpose: CODE_PURPOSE, identifier }, code);
    const mobile = isEmailIdentifier(identifier) ? null : identifier;
    return this.database.runTransaction(async (tx) => {
      if (mobile) await this.eventBus.dispatch(tx, 'mobile.verified', { mobile });
      const residentId = await findResidentId(tx, identifier);
      if (residentId) return this.sessions.createResidentSession(tx, residentId, device);
      if (!mobile) throw createFieldError('code', 'invalid_code');
      return {
        registrationToken: await this.registrationTokens.issueToken(tx, { mobile, device }),
      };
    });
  }
}
