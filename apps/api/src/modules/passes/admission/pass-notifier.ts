import { Injectable } from '@nestjs/common';
import type { DeniedReason } from '@serambi/contracts/doors';
import { subMinutes } from 'date-fns';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import type { Transaction } from '../../../common/database/database';
import { EventBus } from '../../../common/events/event-bus';
import { type PassRow, passes } from '../passes.tables';
import { REFUSAL_TEXTS, VISIT_TEXTS } from './push-texts';

const REFUSAL_INTERVAL_MINUTES = 10;

type FixableReason = keyof typeof REFUSAL_TEXTS;
type NotifiedPass = Pick<PassRow, 'id' | 'kind' | 'groupId' | 'createdBy'>;

export function isFixableRefusal(reason: DeniedReason): reason is FixableReason {
  return reason in REFUSAL_TEXTS;
}

@Injectable()
export class PassNotifier {
  constructor(private readonly eventBus: EventBus) {}

  /** A party's arrivals replace one another on the phone. */
  notifyVisit(tx: Transaction, { id, kind, groupId, createdBy }: NotifiedPass): Promise<void> {
    return this.eventBus.dispatch(tx, 'push.requested', {
      recipients: { residentIds: [createdBy] },
      category: 'passUsed',
      text: VISIT_TEXTS[kind],
      path: groupId ? `/passes/groups/${groupId}` : `/passes/${id}`,
      collapseId: groupId ?? undefined,
    });
  }

  async notifyRefusal(
    tx: Transaction,
    pass: NotifiedPass,
    reason: FixableReason,
    now: Date,
  ): Promise<void> {
    const { refusalNotifiedAt } = passes;
    const isDue = or(
      isNull(refusalNotifiedAt),
      lte(refusalNotifiedAt, subMinutes(now, REFUSAL_INTERVAL_MINUTES)),
    );
    const { rowCount } = await tx
      .update(passes)
      .set({ refusalNotifiedAt: now })
      .where(and(eq(passes.id, pass.id), isDue));
    if (rowCount === 0) return;
    await this.eventBus.dispatch(tx, 'push.requested', {
      recipients: { residentIds: [pass.createdBy] },
      category: 'passUsed',
      text: REFUSAL_TEXTS[reason],
      path: `/passes/${pass.id}`,
      collapseId: pass.id,
    });
  }
}
