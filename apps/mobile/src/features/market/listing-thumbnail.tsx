import type { ListingCategory, ListingSummary } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import { Column, Icon, type IconName, useTheme } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AuthenticatedImage } from '../../common/images/authenticated-image';

const CATEGORY_ICONS: Record<ListingCategory, IconName> = {
  furniture: 'bed-outline',
  appliances: 'flash-outline',
  electronics: 'laptop-outline',
  home: 'home-outline',
  kids: 'balloon-outline',
  fashion: 'shirt-outline',
  sports: 'bicycle-outline',
  books: 'book-outline',
  hobbies: 'musical-notes-outline',
  plants: 'leaf-outline',
  other: 'cube-outline',
};

interface ListingThumbnailProps {
  listing: ListingSummary;
  /** The side of a rounded square. Without it, the thumbnail fills the width of a grid tile. */
  size?: number;
}

/** The cover photo, or else the icon of the category. */
export function ListingThumbnail({
  listing: { thumbnailUrl, category },
  size,
}: ListingThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const shape = size
    ? { width: size, height: size, borderRadius: spacing.md }
    : { aspectRatio: 1.1 };
  return (
    <Column
      align="center"
      justify="center"
      style={[
        shape,
        {
          overflow: 'hidden',
          backgroundColor: thumbnailUrl ? colors.surfaceMuted : colors.infoSurface,
        },
      ]}
    >
      {thumbnailUrl ? (
        <AuthenticatedImage
          path={thumbnailUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={CATEGORY_ICONS[category]} size={size ? size / 2 : 52} color="info" />
      )}
    </Column>
  );
}
