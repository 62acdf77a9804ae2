import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../common/database/database';
import type { PushRequest } from '../../common/events/domain-events';
import { Clock, Logger, PushSender } from '../../ports';
import { devices } from '../auth/auth.tables';
import { pushTokens } from './notifications.tables';

const URGENCY_FIELDS = {
  urgent: { priority: 'high', interruptionLevel: 'time-sensitive' },
  normal: { priority: 'normal', interruptionLevel: 'active' },
  passive: { priority: 'normal', interruptionLevel: 'passive' },
} as const;

export interface PushJob {
  id: string;
  deviceId: string;
  push: Omit<PushRequest, 'recipients' | 'expiresAt'> & { expiresAt: string };
}

@Injectable()
export class PushDelivery {
  constructor(
    private readonly database: Database,
    private readonly pushSender: PushSender,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  /** Reads the token at each attempt, so that a device revoked meanwhile receives nothing. */
  async deliverPush({ id, deviceId, push }: PushJob): Promise<void> {
    if (new Date(push.expiresAt) <= this.clock.now()) return;
    const [target] = await this.database.db
      .select({
        token: pushTokens.token,
        language: pushTokens.language,
        platform: devices.platform,
      })
      .from(pushTokens)
      .innerJoin(devices, eq(devices.id, pushTokens.deviceId))
      .where(eq(pushTokens.deviceId, deviceId));
    if (!target) return;

    const outcome = await this.pushSender.sendPush({
      id,
      platform: target.platform,
      token: target.token,
      ...push.text[target.language],
      ...URGENCY_FIELDS[push.urgency ?? 'normal'],
      expiresAt: push.expiresAt,
      collapseId: push.collapseId ?? null,
      channel: push.category,
      data: { category: push.category, path: push.path },
    });
    if (outcome === 'rejected') this.logger.warn({ pushId: id }, 'Relay rejected a push');
    if (outcome === 'invalid_token') {
      await this.database.db.delete(pushTokens).where(eq(pushTokens.token, target.token));
    }
  }
}
