import type { DevContext } from '../../api/dev-context';
import type { SampleEstate } from '../estate';
import { loadFeed } from './feed';
import { loadMarket } from './market';
import { loadModeration } from './moderation';
import { loadProviders } from './providers';
import { joinSampleMembers } from './sample-community';

export async function loadCommunitySample(
  context: DevContext,
  estate: SampleEstate,
): Promise<void> {
  const community = await joinSampleMembers(context, estate);
  await loadProviders(community);
  await loadFeed(community);
  await loadMarket(community);
  await loadModeration(community);
}
