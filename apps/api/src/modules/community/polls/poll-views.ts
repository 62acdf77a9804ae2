import type { Poll } from '@serambi/contracts/community';
import { sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer';
import { posts } from '../posts/posts.tables';
import { pollVotes } from './polls.tables';

interface PollState {
  labels: string[];
  closesAt: string;
  tallies: { index: number; count: number; is_mine: boolean }[] | null;
}

/**
 * Totals ignore blocking, or blocking a neighbour would reveal their vote. A vote from before the
 * viewer joined the unit may be the previous household's, so it is not shown as theirs.
 */
export const pollState = sql<PollState | null>`case when ${posts.type} = 'poll' then json_build_object(
  'labels', ${posts.pollOptions}, 'closesAt', ${posts.pollClosesAt}, 'tallies', (
    select json_agg(tally) from (
      select ${pollVotes.optionIndex} as index, count(*),
        bool_or(${pollVotes.unitId} = ${sql.placeholder('unitId')}
          and ${pollVotes.votedAt} >= ${sql.placeholder('unitJoinedAt')}) as is_mine
      from ${pollVotes} where ${pollVotes.postId} = ${posts.id} group by 1) tally)) end`;

export function toPoll({ labels, closesAt, tallies }: PollState, viewer: Viewer): Poll {
  const options = labels.map((label, index) => ({
    label,
    voteCount: tallies?.find((tally) => tally.index === index)?.count ?? 0,
  }));
  const closingTime = new Date(closesAt);
  return {
    options,
    householdCount: options.reduce((total, option) => total + option.voteCount, 0),
    myOptionIndex: tallies?.find((tally) => tally.is_mine)?.index ?? null,
    closesAt: closingTime.toISOString(),
    canVote: closingTime > viewer.now,
  };
}
