import { Injectable } from '@nestjs/common';
import {
  ACK_TIMEOUT_OUTCOME,
  type AccessOutcome,
  isKnownNotOpened,
} from '@serambi/contracts/doors';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { Database } from '../../../common/database/database';
import { retryWrite } from '../../../common/database/retry-write';
import { JobQueue } from '../../../common/jobs/job-queue';
import { Clock } from '../../../ports';
import { type AccessAttempt, AccessEventsService } from '../../doors/access-events.service';
import { accessEvents } from '../../doors/access-events.tables';
import { estates } from '../../estates/estates.tables';
import { PassPublisher } from '../pass-publisher';
import { passes } from '../passes.tables';
import { type AdmissionPass, AdmissionStore, isAbandonedOpening } from './admission-store';
import { PassNotifier } from './pass-notifier';

/** A visit has the id of the opening that started it. */
type Opening = AccessAttempt & Record<'passId' | 'doorId' | 'visitId', string>;

/** Applies a door command's outcome to its access event and its pass, and tells the resident. */
@Injectable()
export class OpeningSettler {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly store: AdmissionStore,
    private readonly events: AccessEventsService,
    private readonly notifier: PassNotifier,
    private readonly publisher: PassPublisher,
    jobQueue: JobQueue,
  ) {
    // Naming every estate lets the statement use the index on estate and time.
    const estateIds = database.db.select({ id: estates.id }).from(estates);
    jobQueue.scheduleJob('passes:settle-abandoned-openings', '* * * * *', () =>
      this.settleAbandonedOpenings(inArray(accessEvents.estateId, estateIds)),
    );
  }

  /** Only the first outcome of an opening has an effect. */
  settleOpening(pass: AdmissionPass, opening: Opening, outcome: AccessOutcome): Promise<void> {
    return retryWrite(() =>
      this.database.runTransaction(async (tx) => {
        this.publisher.publishUpdate(pass, tx);
        if (!(await this.events.settleAttempt(opening, outcome, tx))) return;
        if (outcome.result !== 'ok') await this.store.saveFailedOpening(tx, opening, outcome);
        if (opening.visitId === opening.id && !isKnownNotOpened(outcome))
          await this.notifier.notifyVisit(tx, pass);
      }),
    );
  }

  /** Treats the openings in `filter` whose process died, or lost its database, as unacknowledged. */
  async settleAbandonedOpenings(filter: SQL): Promise<void> {
    const rows = await this.database.db
      .select({ event: accessEvents, pass: passes })
      .from(accessEvents)
      .innerJoin(passes, eq(passes.id, accessEvents.passId))
      .where(and(filter, isAbandonedOpening))
      .execute({ now: this.clock.now() });
    for (const { event, pass } of rows) {
      await this.settleOpening(pass, event as Opening, ACK_TIMEOUT_OUTCOME);
    }
  }
}
