import { estates } from '@serambi/api/modules/estates/estates.tables';
import { sql } from 'drizzle-orm';
import type { DevContext } from '../api/dev-context';
import { loadCallSample } from './calls';
import { loadCommunitySample } from './community/index';
import { loadDoorSample } from './doors';
import { createSampleEstate, type SampleEstate } from './estate';
import { loadNoticeSample } from './notices';
import { renewShortPasses } from './pass-renewal';
import { loadPassSample } from './passes';

const DOMAIN_LOADERS = [
  loadDoorSample,
  loadPassSample,
  loadCallSample,
  loadNoticeSample,
  loadCommunitySample,
];

/**
 * Loaders call services that commit on their own, so a marker table stands for the transaction:
 * while it exists, every estate row belongs to an incomplete sample.
 */
async function discardIncompleteSample({ db }: DevContext): Promise<void> {
  const { rowCount } = await db.execute(
    sql`select 1 where to_regclass('dev_incomplete_sample') is not null`,
  );
  if (rowCount)
    await db.execute(sql`truncate ${estates} cascade; drop table dev_incomplete_sample`);
}

export async function loadSample(context: DevContext): Promise<SampleEstate> {
  const estate = await createSampleEstate(context);
  for (const loadDomainSample of DOMAIN_LOADERS) {
    // A loader may freeze the clock in the past to create history.
    await loadDomainSample(context, estate).finally(() => context.clock.resetToSystemTime());
  }
  return estate;
}

/** Loads the whole sample estate or none of it. A later call only renews its short passes. */
export async function loadSampleOnce(context: DevContext): Promise<void> {
  const { db } = context;
  await discardIncompleteSample(context);
  if ((await db.$count(estates)) > 0) return renewShortPasses(context);

  await db.execute(sql`create table dev_incomplete_sample ()`);
  await loadSample(context);
  await db.execute(sql`drop table dev_incomplete_sample`);
}
