import { randomInt } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  isEmailIdentifier,
  ONE_TIME_CODE_LENGTH,
  ONE_TIME_CODE_MINUTES,
} from '@serambi/contracts/auth';
import type { Language } from '@serambi/contracts/common';
import { addMinutes } from 'date-fns';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { Keyring } from '../../common/crypto/keyring';
import { Database } from '../../common/database/database';
import { createFieldError, ProblemError } from '../../common/errors/problem-error';
import {
  type RateLimiter,
  RateLimiterFactory,
} from '../../common/rate-limits/rate-limiter-factory';
import { Clock, Logger, MailSender, SmsSender } from '../../ports';
import { oneTimeCodes } from './auth.tables';
import { buildCodeMessage } from './code-messages';

const MAX_ATTEMPT_COUNT = 5;

/** A code is valid only for the purpose and the identifier that it was sent for. */
interface CodeSubject {
  purpose: 'resident-sign-in' | 'staff-sign-in' | `email-confirmation:${string}`;
  identifier: string;
}

interface CodeRequest extends CodeSubject {
  ipAddress: string;
  language: Language;
}

@Injectable()
export class OneTimeCodesService {
  private readonly sendsPerPair: RateLimiter;
  private readonly sendsPerAddress: RateLimiter;
  private readonly sendsPerIdentifier: RateLimiter;
  private readonly wrongAttempts: RateLimiter;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly keyring: Keyring,
    private readonly logger: Logger,
    private readonly mailSender: MailSender,
    private readonly smsSender: SmsSender,
    factory: RateLimiterFactory,
  ) {
    const createLimiter = (name: string, limit: number, windowSeconds: number): RateLimiter =>
      factory.createLimiter({ name, limit, windowSeconds });
    this.sendsPerPair = createLimiter('codes-per-identifier-and-address', 5, secondsInHour);
    this.sendsPerAddress = createLimiter('codes-per-address', 200, secondsInHour);
    this.sendsPerIdentifier = createLimiter('codes-per-identifier', 15, secondsInHour);
    this.wrongAttempts = createLimiter('wrong-codes-per-identifier', 30, secondsInDay);
  }

  /** Sends a code, and reports a failed delivery so that the user can retry. */
  async sendCode(request: CodeRequest): Promise<void> {
    const isDelivered = await this.deliverCode(request, await this.createCode(request));
    if (!isDelivered) throw new ProblemError('service_unavailable', 'Code delivery failed');
  }

  /**
   * Sends a code only if `hasAccount`. A code is stored either way and delivery is not awaited, so
   * that neither a response nor its timing reveals an account.
   */
  async sendCodeToAccount(request: CodeRequest, hasAccount: boolean): Promise<void> {
    const code = await this.createCode(request);
    if (hasAccount) void this.deliverCode(request, code);
  }

  /** Consumes every live code of `subject` if `code` is one of them. Call it outside a transaction. */
  async verifyCode(subject: CodeSubject, code: string): Promise<void> {
    const { db } = this.database;
    const subjectHash = this.hashSubject(subject);
    const codeHash = this.keyring.hashValue(subjectHash, code);
    const isSubjectCode = eq(oneTimeCodes.subjectHash, subjectHash);
    // Counting before the comparison keeps parallel guesses within both limits.
    await this.wrongAttempts.consume(subject.identifier);
    const liveCodes = await db
      .update(oneTimeCodes)
      .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
      .where(
        and(
          isSubjectCode,
          gt(oneTimeCodes.expiresAt, this.clock.now()),
          lt(oneTimeCodes.attemptCount, MAX_ATTEMPT_COUNT),
        ),
      )
      .returning();
    const match = liveCodes.find((row) => row.codeHash === codeHash);
    if (!match) {
      throw createFieldError('code', liveCodes.length > 0 ? 'invalid_code' : 'code_expired');
    }
    const { rowCount } = await db.delete(oneTimeCodes).where(eq(oneTimeCodes.id, match.id));
    if (rowCount === 0) throw createFieldError('code', 'code_expired');
    await db.delete(oneTimeCodes).where(isSubjectCode);
    await this.wrongAttempts.refund(subject.identifier);
  }

  private async createCode(request: CodeRequest): Promise<string> {
    const { identifier, ipAddress } = request;
    // Narrowest limit first, so that one caller's refused requests use no shared allowance.
    await this.sendsPerPair.consume(`${identifier} ${ipAddress}`);
    await this.sendsPerAddress.consume(ipAddress);
    await this.sendsPerIdentifier.consume(identifier);
    const code = String(randomInt(10 ** ONE_TIME_CODE_LENGTH)).padStart(ONE_TIME_CODE_LENGTH, '0');
    const subjectHash = this.hashSubject(request);
    await this.database.db.insert(oneTimeCodes).values({
      subjectHash,
      codeHash: this.keyring.hashValue(subjectHash, code),
      expiresAt: addMinutes(this.clock.now(), ONE_TIME_CODE_MINUTES),
    });
    return code;
  }

  private async deliverCode(
    { identifier: to, language }: CodeRequest,
    code: string,
  ): Promise<boolean> {
    const { subject, text } = buildCodeMessage(code, language);
    try {
      if (isEmailIdentifier(to)) await this.mailSender.sendMail({ to, subject, text });
      else await this.smsSender.sendSms({ to, text });
      return true;
    } catch (error) {
      this.logger.error({ error }, 'Code delivery failed');
      return false;
    }
  }

  private hashSubject({ purpose, identifier }: CodeSubject): string {
    return this.keyring.hashValue(purpose, identifier);
  }
}
