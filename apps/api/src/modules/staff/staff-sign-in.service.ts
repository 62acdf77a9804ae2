import type { IncomingHttpHeaders } from 'node:http';
import { Injectable } from '@nestjs/common';
import type { EmailCodeInput, StaffProfile, StaffSession } from '@serambi/contracts/auth';
import { serialize as serializeCookie } from 'cookie';
import { hoursToSeconds } from 'date-fns';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { StaffActor } from '../../common/access/actor';
import { Authenticator, CONSOLE_COOKIE_NAME } from '../../common/access/authenticator';
import { Database } from '../../common/database/database';
import { createFieldError, requireFound } from '../../common/errors/problem-error';
import { Config } from '../../config';
import { Clock } from '../../ports';
import { DevicesService } from '../auth/devices.service';
import { OneTimeCodesService } from '../auth/one-time-codes.service';
import { SessionsService, STAFF_SESSION_HOURS } from '../auth/sessions.service';
import { addSupportContact, estateColumns } from '../estates/estate-view';
import { estates } from '../estates/estates.tables';
import { staffAccounts } from './staff.tables';

const CODE_PURPOSE = 'staff-sign-in';

/** The console's session token travels only in an HttpOnly cookie, which scripts cannot read. */
@Injectable()
export class StaffSignInService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly authenticator: Authenticator,
    private readonly codes: OneTimeCodesService,
    private readonly devices: DevicesService,
    private readonly sessions: SessionsService,
  ) {}

  async requestCode(email: string, ipAddress: string): Promise<void> {
    const profile = await this.findProfile(eq(staffAccounts.email, email));
    await this.codes.sendCodeToAccount(
      { purpose: CODE_PURPOSE, identifier: email, ipAddress, language: 'en' },
      profile !== undefined,
    );
  }

  async verifyCode({ email, code }: EmailCodeInput, reply: FastifyReply): Promise<StaffProfile> {
    await this.codes.verifyCode({ purpose: CODE_PURPOSE, identifier: email }, code);
    const profile = await this.findProfile(eq(staffAccounts.email, email));
    if (!profile) throw createFieldError('code', 'invalid_code');
    const { db } = this.database;
    await db
      .update(staffAccounts)
      .set({ lastSignedInAt: this.clock.now() })
      .where(eq(staffAccounts.id, profile.id));
    const { sessionToken } = await this.sessions.createStaffSession(db, profile.id);
    this.setCookie(reply, sessionToken, hoursToSeconds(STAFF_SESSION_HOURS));
    return profile;
  }

  async signOut(actor: StaffActor, reply: FastifyReply): Promise<void> {
    await this.devices.revokeCurrentDevice(actor);
    this.setCookie(reply, '', 0);
  }

  async getSession(headers: IncomingHttpHeaders): Promise<StaffSession> {
    const kind = (await this.authenticator.authenticateHeaders(headers))?.kind;
    return { role: kind === 'manager' || kind === 'guard' ? kind : null };
  }

  async getProfile(actor: StaffActor): Promise<StaffProfile> {
    return requireFound(await this.findProfile(eq(staffAccounts.id, actor.id)), 'Staff account');
  }

  private async findProfile(condition: SQL): Promise<StaffProfile | undefined> {
    const { id, name, email, role } = staffAccounts;
    const [row] = await this.database.db
      .select({ id, name, email, role, estate: estateColumns })
      .from(staffAccounts)
      .innerJoin(estates, eq(estates.id, staffAccounts.estateId))
      .where(and(condition, isNull(staffAccounts.removedAt)));
    return row && { ...row, estate: addSupportContact(row.estate, this.config) };
  }

  private setCookie(reply: FastifyReply, value: string, maxAge: number): void {
    const secure = this.config.publicUrl.startsWith('https:');
    const options = { httpOnly: true, sameSite: 'strict', path: '/', secure, maxAge } as const;
    reply.header('set-cookie', serializeCookie(CONSOLE_COOKIE_NAME, value, options));
  }
}
