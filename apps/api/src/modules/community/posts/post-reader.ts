import { Injectable } from '@nestjs/common';
import type { Page } from '@serambi/contracts/common';
import type { FeedFilter, FeedQuery, Post, PostDetail } from '@serambi/contracts/community';
import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { Database, type Executor } from '../../../common/database/database';
import { buildLiteralLimit } from '../../../common/database/plan-caching';
import { prepareJsonList, type Statement } from '../../../common/database/prepare-list';
import { getOnlyRow } from '../../../common/database/query-helpers';
import { requireFound } from '../../../common/errors/problem-error';
import { buildPage, getCursorValues, PAGE_ROW_LIMIT } from '../../../common/pagination/keyset';
import type { Viewer } from '../access/viewer';
import { CURRENT_VIEWER } from '../access/visibility';
import { CommentReader } from '../comments/comment-reader';
import { isBookmarked } from '../contents/content-views';
import { contents } from '../contents/contents.tables';
import { getCreationPosition, hasRequestedId, isAfterCursor } from '../contents/pagination';
import { prepareStatements } from '../contents/prepare-statements';
import { visibleBlock } from '../members/member-views';
import { type PostFields, selectPosts, toPost } from './post-views';
import { posts } from './posts.tables';

const FEED_FILTERS: Record<FeedFilter, SQL | undefined> = {
  all: undefined,
  block: or(
    eq(contents.audienceBlock, CURRENT_VIEWER.block),
    eq(visibleBlock, CURRENT_VIEWER.block),
  ),
  questions: eq(posts.type, 'question'),
  lost_found: inArray(posts.type, ['lost', 'found']),
  polls: eq(posts.type, 'poll'),
  mine: eq(contents.authorId, CURRENT_VIEWER.memberId),
  bookmarked: isBookmarked,
};

/** Reads the details of a post that the caller has locked. */
export async function selectPostRow(tx: Executor, id: string): Promise<typeof posts.$inferSelect> {
  return getOnlyRow(await tx.select().from(posts).where(eq(posts.id, id)));
}

@Injectable()
export class PostReader {
  private readonly selectFeed: Record<FeedFilter, Statement<PostFields>>;
  private readonly selectByIds: Statement<PostFields>;
  private readonly selectLatest: Statement<PostFields>;

  constructor(
    { db, pool }: Database,
    private readonly commentReader: CommentReader,
  ) {
    this.selectFeed = prepareStatements('select_community_feed', FEED_FILTERS, (name, filter) =>
      prepareJsonList(
        pool,
        name,
        selectPosts(db, and(filter, isAfterCursor)).limit(PAGE_ROW_LIMIT),
      ),
    );
    this.selectByIds = selectPosts(db, hasRequestedId).prepare('select_community_posts');
    this.selectLatest = selectPosts(db, isNull(contents.moderation))
      .limit(buildLiteralLimit(1))
      .prepare('select_latest_community_post');
  }

  async listPosts(viewer: Viewer, { filter = 'all', cursor }: FeedQuery): Promise<Page<Post>> {
    const rows = await this.selectFeed[filter].execute({ ...viewer, ...getCursorValues(cursor) });
    return buildPage(rows, getCreationPosition, (row) => toPost(row, viewer));
  }

  async findPosts(viewer: Viewer, ids: string[]): Promise<Post[]> {
    if (ids.length === 0) return [];
    return (await this.selectByIds.execute({ ...viewer, ids })).map((row) => toPost(row, viewer));
  }

  async findLatestPost(viewer: Viewer): Promise<Post | null> {
    const [row] = await this.selectLatest.execute(viewer);
    return row ? toPost(row, viewer) : null;
  }

  async getPost(viewer: Viewer, id: string): Promise<PostDetail> {
    const post = requireFound((await this.findPosts(viewer, [id]))[0], 'Post');
    const acceptedComment = post.isResolved
      ? await this.commentReader.findAcceptedComment(viewer, id)
      : null;
    return { ...post, acceptedComment };
  }
}
