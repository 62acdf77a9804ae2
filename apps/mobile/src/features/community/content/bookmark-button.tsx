import type { ColorName } from '@serambi/design-tokens';
import { IconButton } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface BookmarkButtonProps {
  isBookmarked: boolean;
  /** The colour while the item is not bookmarked. */
  color?: ColorName;
  onChange(isBookmarked: boolean): void;
}

export function BookmarkButton({
  isBookmarked,
  color,
  onChange,
}: BookmarkButtonProps): ReactElement {
  const { t } = useTranslation('community');
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'accent' : color}
      accessibilityLabel={t(isBookmarked ? 'content.removeBookmark' : 'content.addBookmark')}
      onPress={() => onChange(!isBookmarked)}
    />
  );
}
