import { Injectable } from '@nestjs/common';
import { type CreatePassInput, findWindowIssue, type Pass } from '@serambi/contracts/passes';
import { eq, sql } from 'drizzle-orm';
import type { UnitMember } from '../../../common/access/actor';
import { Database } from '../../../common/database/database';
import { bindValues } from '../../../common/database/query-helpers';
import { Clock } from '../../../ports';
import { generateSecrets, PassCredentials, retryShortCodeCollision } from '../pass-credentials';
import { assertNoTimeIssue } from '../pass-policy';
import { PassPublisher } from '../pass-publisher';
import { buildQuotaReservation, isQuotaViolation, throwQuotaProblem } from '../pass-quota';
import { type PassRow, passes } from '../passes.tables';
import { buildSearchTerms } from '../search-terms';
import { EligibleDoors } from './eligible-doors';
import { PassReader, residentPassColumns } from './pass-reader';

const DRAFT_COLUMN_NAMES = [
  'id',
  'kind',
  'visitorName',
  'plate',
  'startsAt',
  'endsAt',
  'maxEntries',
  'doorIds',
  'schedule',
] as const;
const COLUMN_NAMES = [
  ...DRAFT_COLUMN_NAMES,
  'estateId',
  'unitId',
  'createdBy',
  'createdAt',
  'searchTerms',
  'codeHash',
  'linkTokenHash',
  'shortCodeHash',
  'encryptedCredentials',
] as const;

type PassDraft = Pick<PassRow, (typeof DRAFT_COLUMN_NAMES)[number]>;

@Injectable()
export class PassCreationService {
  private readonly insertPass;

  constructor(
    { db }: Database,
    private readonly clock: Clock,
    private readonly credentials: PassCredentials,
    private readonly eligibleDoors: EligibleDoors,
    private readonly reader: PassReader,
    private readonly publisher: PassPublisher,
  ) {
    const reservation = buildQuotaReservation({
      unitId: sql.placeholder('unitId'),
      passCount: 1,
      now: sql.placeholder('createdAt'),
    });
    this.insertPass = db
      .with(db.$with('reservation', {}).as(reservation))
      .insert(passes)
      .values(bindValues(COLUMN_NAMES))
      .onConflictDoNothing({ target: passes.id })
      .returning(residentPassColumns)
      .prepare('insert_pass');
  }

  createPass(actor: UnitMember, id: string, input: CreatePassInput): Promise<Pass> {
    assertNoTimeIssue(findWindowIssue(input, this.clock.now()));
    return this.saveDraft(actor, {
      id,
      kind: input.kind ?? 'guest',
      visitorName: input.visitorName || null,
      plate: input.plate ?? null,
      startsAt: new Date(input.startsAt),
      endsAt: new Date(input.endsAt),
      maxEntries: input.maxEntries,
      doorIds: input.doorIds,
      schedule: null,
    });
  }

  /** Stores a pass that is not part of a group. A repeated `draft.id` returns the stored pass. */
  async saveDraft(actor: UnitMember, draft: PassDraft): Promise<Pass> {
    const { estateId, unitId } = actor;
    const values = {
      ...draft,
      estateId,
      unitId,
      doorIds: await this.eligibleDoors.validateDoorIds(actor, draft.doorIds),
      searchTerms: buildSearchTerms(draft),
      createdBy: actor.id,
      createdAt: this.clock.now(),
    };
    try {
      const pass = await retryShortCodeCollision(async () => {
        const secrets = generateSecrets();
        const credentialColumns = this.credentials.generateColumns(estateId, secrets);
        const [row] = await this.insertPass.execute({ ...values, ...credentialColumns });
        return row && this.reader.toPass(actor, row, this.credentials.formatSecrets(secrets));
      });
      if (!pass) return await this.reader.getPass(actor, draft.id);
      this.publisher.publishUpdate({ id: pass.id, estateId, unitId, groupId: null });
      return pass;
    } catch (error) {
      if (!isQuotaViolation(error)) throw error;
      // A repeat of the request that filled the quota is not a further pass.
      const [storedPass] = await this.reader.listPasses(actor, eq(passes.id, draft.id));
      return storedPass ?? throwQuotaProblem(error);
    }
  }
}
