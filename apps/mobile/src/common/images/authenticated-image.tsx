import { Avatar } from '@serambi/ui-mobile';
import { Image, type ImageProps } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { useSession } from '../session/session-context';
import { useImageSource } from './use-image-source';

interface AuthenticatedImageProps extends Omit<ImageProps, 'source'> {
  /** A file URL as the server returns it. */
  path: string;
  /** Empty for a decorative image. */
  accessibilityLabel: string;
}

export function AuthenticatedImage({
  path,
  onError,
  ...props
}: AuthenticatedImageProps): ReactElement {
  const { queryClient } = useSession();
  const source = useImageSource(path);
  return (
    <Image
      recyclingKey={path}
      source={source}
      onError={(event) => {
        // If the token has expired, this request renews it, which changes the source.
        void queryClient.refetchQueries(
          { queryKey: ['get', '/me'], stale: true },
          { cancelRefetch: false },
        );
        onError?.(event);
      }}
      {...props}
    />
  );
}

interface AuthenticatedAvatarProps extends Omit<ComponentProps<typeof Avatar>, 'source'> {
  path: string | null | undefined;
}

export function AuthenticatedAvatar({ path, ...props }: AuthenticatedAvatarProps): ReactElement {
  return <Avatar source={useImageSource(path)} {...props} />;
}
