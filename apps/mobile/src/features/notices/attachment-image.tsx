import type { Attachment } from '@serambi/contracts/files';
import { radii } from '@serambi/design-tokens';
import { createStyles } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { AuthenticatedImage } from '../../common/images/authenticated-image';

const INITIAL_ASPECT_RATIO = 3 / 2;
const MIN_ASPECT_RATIO = 1 / 2;

/** Shows an attached poster whole. It renders nothing if the file cannot be loaded. */
export function AttachmentImage({ attachment }: { attachment: Attachment }): ReactElement | null {
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState<number | null>(INITIAL_ASPECT_RATIO);
  if (aspectRatio === null) return null;
  return (
    <AuthenticatedImage
      path={attachment.url}
      accessibilityLabel={attachment.name}
      contentFit="contain"
      onLoad={({ source }) =>
        setAspectRatio(Math.max(source.width / source.height, MIN_ASPECT_RATIO))
      }
      onError={() => setAspectRatio(null)}
      style={[styles.image, { aspectRatio }]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  image: {
    width: '100%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
