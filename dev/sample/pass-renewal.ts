import { devices } from '@serambi/api/modules/auth/auth.tables';
import { passes } from '@serambi/api/modules/passes/passes.tables';
import { and, eq, max } from 'drizzle-orm';
import type { DevContext } from '../api/dev-context';
import { signInResident } from '../fixtures/accounts';
import { getSampleResidentId, SAMPLE_ESTATE_ID } from './estate';
import { FEATURED_VISITOR_NAME, SAMPLE_PARTIES, SAMPLE_PASSES, type SamplePass } from './pass-data';
import { PassSampleLoader } from './passes';

const LOADER_DEVICE_NAME = 'Sample loader';

function isRelativeToNow({ window }: Pick<SamplePass, 'window'>): boolean {
  return !window || typeof window[0] === 'number';
}

async function haveShortPassesEnded({ db, clock }: DevContext): Promise<boolean> {
  const [latest] = await db
    .select({ endsAt: max(passes.endsAt) })
    .from(passes)
    .where(
      and(eq(passes.estateId, SAMPLE_ESTATE_ID), eq(passes.visitorName, FEATURED_VISITOR_NAME)),
    );
  return Boolean(latest?.endsAt && latest.endsAt <= clock.now());
}

/** Creates the sample passes that last a few hours again, once the previous set has ended. */
export async function renewShortPasses(context: DevContext): Promise<void> {
  if (!(await haveShortPassesEnded(context))) return;
  const loader = new PassSampleLoader(context, async (host) => {
    const tokens = await signInResident(context, getSampleResidentId(host), LOADER_DEVICE_NAME);
    return tokens.sessionToken;
  });
  try {
    for (const pass of SAMPLE_PASSES.filter(isRelativeToNow)) await loader.loadPass(pass);
    for (const party of SAMPLE_PARTIES.filter(isRelativeToNow)) await loader.loadParty(party);
  } catch (error) {
    // A host or a door may have been removed in the console, which must not prevent a start.
    console.warn(`Some sample passes were not renewed: ${error}`);
  } finally {
    context.clock.resetToSystemTime();
    await context.db.delete(devices).where(eq(devices.name, LOADER_DEVICE_NAME));
  }
}
