import { joinDetails } from '@serambi/contracts/common';
import type { Post, SearchResult } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import { Card, createStyles, ListGroup, Row, Text } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { ListingRow } from '../../market/listing-row';
import { ProviderCard } from '../../recommendations/provider-card';
import { useMemberText } from '../members/use-member-text';
import { PostBadge } from '../posts/post-badge';

function PostResult({
  post,
  matchedComment,
}: {
  post: Post;
  matchedComment: string | null;
}): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { getMemberName } = useMemberText();
  const { formatElapsed } = useTimeFormatter();
  return (
    <Card gap="sm" onPress={() => router.navigate(`/community/posts/${post.id}`)}>
      <Row wrap gap="sm" justify="space-between">
        <Text variant="secondary" color="textSecondary">
          {joinDetails(
            getMemberName(post.author),
            formatElapsed(post.createdAt),
            post.commentCount > 0 && t('comments.count', { count: post.commentCount }),
          )}
        </Text>
        <PostBadge post={post} />
      </Row>
      <Text numberOfLines={3}>{post.body}</Text>
      {matchedComment ? (
        <View style={styles.comment}>
          <Text variant="overline" color="textSecondary">
            {t('search.inReply')}
          </Text>
          <Text variant="secondary" numberOfLines={3}>
            {matchedComment}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}

export function SearchResultRow({ result }: { result: SearchResult }): ReactElement {
  switch (result.type) {
    case 'provider':
      return <ProviderCard provider={result.provider} />;
    case 'listing':
      return (
        <ListGroup>
          <ListingRow listing={result.listing} />
        </ListGroup>
      );
    case 'post':
      return <PostResult post={result.post} matchedComment={result.matchedComment} />;
  }
}

const useStyles = createStyles(({ colors }) => ({
  comment: { gap: 2, paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.accent },
}));
