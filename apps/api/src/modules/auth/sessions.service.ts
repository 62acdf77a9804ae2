import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  DeviceDescription,
  RefreshSessionInput,
  SessionTokens,
} from '@serambi/contracts/auth';
import { addDays, addHours, subSeconds } from 'date-fns';
import { and, eq, gt, gte, isNull, or } from 'drizzle-orm';
import { generateToken, hashToken } from '../../common/access/tokens';
import { Keyring } from '../../common/crypto/keyring';
import { Database, type Executor } from '../../common/database/database';
import { ProblemError } from '../../common/errors/problem-error';
import { Clock } from '../../ports';
import { devices } from './auth.tables';

const RESIDENT_SESSION_HOURS = 1;
const REFRESH_TOKEN_DAYS = 180;
const REFRESH_RETRY_SECONDS = 60;
export const STAFF_SESSION_HOURS = 14;

type TokenColumns = Record<'sessionTokenHash' | 'refreshTokenHash', string> &
  Record<'sessionExpiresAt' | 'refreshExpiresAt' | 'lastSeenAt', Date>;

const buildTokenColumns = (tokens: SessionTokens, now: Date): TokenColumns => ({
  sessionTokenHash: hashToken(tokens.sessionToken),
  sessionExpiresAt: addHours(now, RESIDENT_SESSION_HOURS),
  refreshTokenHash: hashToken(tokens.refreshToken),
  refreshExpiresAt: addDays(now, REFRESH_TOKEN_DAYS),
  lastSeenAt: now,
});

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly keyring: Keyring,
  ) {}

  async createResidentSession(
    executor: Executor,
    residentId: string,
    device: DeviceDescription,
  ): Promise<SessionTokens> {
    const now = this.clock.now();
    const tokens = {
      sessionToken: generateToken('session').token,
      refreshToken: generateToken('refresh').token,
    };
    await executor
      .insert(devices)
      .values({ ...device, ...buildTokenColumns(tokens, now), residentId, createdAt: now });
    return tokens;
  }

  async createStaffSession(executor: Executor, staffId: string): Promise<{ sessionToken: string }> {
    const now = this.clock.now();
    const session = generateToken('staff');
    await executor.insert(devices).values({
      staffId,
      platform: 'web',
      name: 'Console',
      sessionTokenHash: session.tokenHash,
      sessionExpiresAt: addHours(now, STAFF_SESSION_HOURS),
      lastSeenAt: now,
      createdAt: now,
    });
    return { sessionToken: session.token };
  }

  /**
   * Rotates both tokens. The previous refresh token returns the same new pair for
   * REFRESH_RETRY_SECONDS, or with the same `retryKey` until the pair is used.
   */
  refreshSession({ refreshToken, retryKey }: RefreshSessionInput): Promise<SessionTokens> {
    const now = this.clock.now();
    const tokenHash = hashToken(refreshToken);
    const retryKeyHash = retryKey ? hashToken(retryKey) : null;
    const isRetry = and(
      eq(devices.previousRefreshTokenHash, tokenHash),
      or(
        gte(devices.rotatedAt, subSeconds(now, REFRESH_RETRY_SECONDS)),
        retryKeyHash ? eq(devices.retryKeyHash, retryKeyHash) : undefined,
      ),
    );
    return this.database.runTransaction(async (tx) => {
      const [device] = await tx
        .select()
        .from(devices)
        .where(
          and(
            or(eq(devices.refreshTokenHash, tokenHash), isRetry),
            gt(devices.refreshExpiresAt, now),
            isNull(devices.revokedAt),
          ),
        )
        .for('no key update');
      if (!device) {
        throw new ProblemError('unauthenticated', 'refreshToken is unknown, expired or revoked');
      }
      const rotation =
        device.refreshTokenHash === tokenHash
          ? {
              previousRefreshTokenHash: tokenHash,
              rotationSalt: randomBytes(32).toString('base64url'),
              rotatedAt: now,
              retryKeyHash,
            }
          : undefined;
      const tokens = this.deriveTokens(`${refreshToken} ${(rotation ?? device).rotationSalt}`);
      await tx
        .update(devices)
        .set({ ...buildTokenColumns(tokens, now), ...rotation })
        .where(eq(devices.id, device.id));
      return tokens;
    });
  }

  private deriveTokens(seed: string): SessionTokens {
    return {
      sessionToken: `session_${this.keyring.hashValue('session-token', seed)}`,
      refreshToken: `refresh_${this.keyring.hashValue('refresh-token', seed)}`,
    };
  }
}
