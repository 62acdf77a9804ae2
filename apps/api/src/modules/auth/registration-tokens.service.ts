import { Injectable } from '@nestjs/common';
import type { DeviceDescription } from '@serambi/contracts/auth';
import { addMinutes } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';
import { generateToken, hashToken } from '../../common/access/tokens';
import type { Transaction } from '../../common/database/database';
import { ProblemError } from '../../common/errors/problem-error';
import { Clock } from '../../ports';
import { registrationTokens } from './auth.tables';

const REGISTRATION_TOKEN_MINUTES = 30;

interface VerifiedMobile {
  mobile: string;
  device: DeviceDescription;
}

@Injectable()
export class RegistrationTokensService {
  constructor(private readonly clock: Clock) {}

  async issueToken(tx: Transaction, { mobile, device }: VerifiedMobile): Promise<string> {
    const { token, tokenHash } = generateToken('registration');
    await tx.insert(registrationTokens).values({
      tokenHash,
      mobile,
      platform: device.platform,
      deviceName: device.name,
      expiresAt: addMinutes(this.clock.now(), REGISTRATION_TOKEN_MINUTES),
    });
    return token;
  }

  /** The token stays usable if `tx` rolls back. */
  async consumeToken(tx: Transaction, token: string): Promise<VerifiedMobile> {
    const [row] = await tx
      .delete(registrationTokens)
      .where(
        and(
          eq(registrationTokens.tokenHash, hashToken(token)),
          gt(registrationTokens.expiresAt, this.clock.now()),
        ),
      )
      .returning();
    if (!row) {
      throw new ProblemError(
        'registration_expired',
        'registrationToken is unknown, used or expired',
      );
    }
    return { mobile: row.mobile, device: { platform: row.platform, name: row.deviceName } };
  }
}
