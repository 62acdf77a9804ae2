import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  NewProviderInput,
  Provider,
  ProviderSummary,
  SaveRecommendationInput,
} from '@serambi/contracts/community';
import { and, eq, notExists } from 'drizzle-orm';
import { Database, type Executor, type Transaction } from '../../../common/database/database';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { requireFound } from '../../../common/errors/problem-error';
import { JobQueue } from '../../../common/jobs/job-queue';
import type { Viewer } from '../access/viewer';
import { ContentsService } from '../contents/contents.service';
import { contents } from '../contents/contents.tables';
import { ProviderReader } from './provider-reader';
import { providers, recommendations } from './providers.tables';

type LockedProvider = Pick<ProviderSummary, 'id' | 'name' | 'category'>;

function selectOwnRecommendation(executor: Executor, viewer: Viewer, providerId: string) {
  return executor
    .select()
    .from(contents)
    .where(
      and(
        eq(contents.containerId, providerId),
        eq(contents.kind, 'recommendation'),
        eq(contents.authorId, viewer.memberId),
      ),
    );
}

@Injectable()
export class ProvidersService {
  constructor(
    private readonly database: Database,
    private readonly contents: ContentsService,
    private readonly reader: ProviderReader,
    jobQueue: JobQueue,
  ) {
    jobQueue.scheduleJob('community:delete-unrecommended-providers', '30 19 * * *', () =>
      this.deleteUnrecommendedProviders(),
    );
  }

  /** Adds the viewer's recommendation of a known or a new provider, or changes its note. */
  async saveRecommendation(
    viewer: Viewer,
    provider: string | NewProviderInput,
    { body }: SaveRecommendationInput,
  ): Promise<Provider> {
    const providerId = await this.database.runTransaction((tx) =>
      this.recommendProvider(tx, viewer, provider, { body }),
    );
    return this.reader.getProvider(viewer, providerId);
  }

  /** Returns the provider's id. A member has at most one recommendation of a provider. */
  async recommendProvider(
    tx: Transaction,
    viewer: Viewer,
    provider: string | NewProviderInput,
    { body, commentId }: { body?: string; commentId?: string },
  ): Promise<string> {
    const { id, name, category } = await this.lockProvider(tx, viewer, provider);
    const draft = { body, extraTexts: [category] };
    const [existing] = await selectOwnRecommendation(tx, viewer, id).for('no key update');
    if (existing && commentId) return id;
    if (existing) {
      const title = typeof provider === 'string' ? undefined : name;
      await this.contents.editContent(tx, viewer, existing, { ...draft, title });
    } else {
      await this.contents.createContent(
        tx,
        viewer,
        { ...draft, id: randomUUID(), kind: 'recommendation', containerId: id, title: name },
        (content) =>
          tx.insert(recommendations).values({ id: content.id, unitId: viewer.unitId, commentId }),
      );
    }
    return id;
  }

  async withdrawRecommendation(viewer: Viewer, providerId: string): Promise<void> {
    const [existing] = await selectOwnRecommendation(this.database.db, viewer, providerId);
    await this.contents.deleteOwnContent(
      viewer,
      'recommendation',
      requireFound(existing, 'Recommendation').id,
    );
  }

  private async lockProvider(
    tx: Transaction,
    viewer: Viewer,
    provider: string | NewProviderInput,
  ): Promise<LockedProvider> {
    if (typeof provider === 'string') {
      await tx.select().from(providers).where(eq(providers.id, provider)).for('no key update');
      return requireFound((await this.reader.findSummaries(viewer, [provider], tx))[0], 'Provider');
    }
    const { name, phone, category } = provider;
    const row = getOnlyRow(
      await tx
        .insert(providers)
        .values({ estateId: viewer.estateId, phone, category })
        .onConflictDoUpdate({ target: [providers.estateId, providers.phone], set: { phone } })
        .returning(),
    );
    return { ...row, name };
  }

  private async deleteUnrecommendedProviders(): Promise<void> {
    const { db } = this.database;
    await db
      .delete(providers)
      .where(notExists(db.select().from(contents).where(eq(contents.containerId, providers.id))));
  }
}
