import type { Post } from '@serambi/contracts/community';
import { Badge } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const TYPE_TONES = {
  question: 'info',
  lost: 'warning',
  found: 'warning',
  poll: 'neutral',
} as const;

export function PostBadge({ post: { type, isResolved } }: { post: Post }): ReactElement | null {
  const { t } = useTranslation('community');
  if (isResolved) {
    return (
      <Badge
        tone="success"
        icon="checkmark"
        label={t(type === 'question' ? 'post.answered' : 'post.resolved')}
      />
    );
  }
  return type === 'discussion' ? null : (
    <Badge tone={TYPE_TONES[type]} label={t(`post.types.${type}`)} />
  );
}
