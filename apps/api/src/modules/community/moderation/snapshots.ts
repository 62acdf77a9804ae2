import type { ContentSnapshot } from '@serambi/contracts/community';
import { eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../../common/database/database';
import { toPhoto } from '../../files/file-views';
import { files } from '../../files/files.tables';
import { comments } from '../comments/comments.tables';
import { contents } from '../contents/contents.tables';
import { members } from '../members/members.tables';
import { posts } from '../posts/posts.tables';
import { providers, recommendations } from '../providers/providers.tables';
import type { StoredSnapshot } from './moderation.tables';

const sourceComment = alias(contents, 'source_comment');
const recommendation = alias(contents, 'recommendation');

/** The name under which a comment's author recommends the provider that it attaches. */
const attachedProviderName = sql`(
  select ${recommendation.title} from ${contents} ${recommendation}
  where ${recommendation.containerId} = ${comments.providerId}
    and ${recommendation.authorId} = ${contents.authorId})`;

/** Returns all that neighbours now see of each item or member profile, by its id. */
export async function captureSnapshots(
  executor: Executor,
  targetIds: string[],
): Promise<Map<string, StoredSnapshot>> {
  const contentRows = await executor
    .select({
      id: contents.id,
      title: sql<string>`coalesce(${attachedProviderName}, ${contents.title})`,
      body: sql<string>`concat_ws(chr(10), ${providers.phone},
        coalesce(nullif(${contents.body}, ''), ${sourceComment.body}),
        '• ' || array_to_string(${posts.pollOptions}, chr(10) || '• '))`,
      photos: contents.photos,
    })
    .from(contents)
    .leftJoin(posts, eq(posts.id, contents.id))
    .leftJoin(comments, eq(comments.id, contents.id))
    .leftJoin(
      providers,
      eq(providers.id, sql`coalesce(${comments.providerId}, ${contents.containerId})`),
    )
    .leftJoin(recommendations, eq(recommendations.id, contents.id))
    .leftJoin(sourceComment, eq(sourceComment.id, recommendations.commentId))
    .where(inArray(contents.id, targetIds));
  const memberRows = await executor
    .select({
      id: members.id,
      title: members.displayName,
      photo: { id: files.id, width: files.width, height: files.height },
    })
    .from(members)
    .leftJoin(files, eq(files.id, members.photoId))
    .where(inArray(members.id, targetIds));
  const profileRows = memberRows.map(({ photo, ...row }) => ({
    ...row,
    body: '',
    photos: photo ? [photo] : [],
  }));
  return new Map([...contentRows, ...profileRows].map(({ id, ...snapshot }) => [id, snapshot]));
}

export function toSnapshot({ title, body, photos }: StoredSnapshot): ContentSnapshot {
  return { title: title || null, body, photos: photos.map(toPhoto) };
}
