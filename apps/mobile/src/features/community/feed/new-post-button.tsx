import type { PostType } from '@serambi/contracts/community';
import { FloatingButton } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanPost } from '../membership/membership-context';

export function NewPostButton({ type = 'discussion' }: { type?: PostType }): ReactElement | null {
  const { t } = useTranslation('community');
  const canPost = useCanPost();
  if (!canPost) return null;
  return (
    <FloatingButton
      label={t('composer.submit')}
      accessibilityLabel={t('composer.open')}
      onPress={() => router.navigate(`/community/posts/new?type=${type}`)}
    />
  );
}
