import { joinDetails } from '@serambi/contracts/common';
import { Button, ListGroup, ListRow, StackScreen } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthenticatedAvatar } from '../../../common/images/authenticated-image';
import { useApi } from '../../../common/session/session-context';
import { useConfirmRequest } from '../dialogs/use-confirm-request';
import { useMemberText } from '../members/use-member-text';
import { RestrictionBanner } from '../moderation/restriction-banner';
import { useMembership } from './membership-context';
import { PushSettingsSection } from './push-settings-section';
import { useClearMemberData } from './use-clear-member-data';

const COLLECTIONS = [
  { name: 'posts', icon: 'chatbubbles-outline' },
  { name: 'listings', icon: 'pricetags-outline' },
  { name: 'saved', icon: 'bookmark-outline' },
  { name: 'alerts', icon: 'notifications-outline' },
] as const;

export function MyCommunityScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { http } = useApi();
  const { getBlockLabel } = useMemberText();
  const { displayName, photoUrl, block, isBlockVisible } = useMembership();
  const confirmRequest = useConfirmRequest();
  const clearMemberData = useClearMemberData();

  function confirmLeaving(): void {
    confirmRequest({
      isDestructive: true,
      icon: 'exit-outline',
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.action'),
      successMessage: t('leave.done'),
      sendRequest: () => http.DELETE('/community/membership'),
      stalePaths: ['/community/summary'],
      onSuccess() {
        clearMemberData();
        router.dismissTo('/');
      },
    });
  }

  return (
    <StackScreen title={t('me.title')}>
      <RestrictionBanner />
      <ListGroup>
        <ListRow
          leading={<AuthenticatedAvatar name={displayName} path={photoUrl} size={52} />}
          title={displayName}
          subtitle={joinDetails(isBlockVisible && getBlockLabel(block), t('profile.edit'))}
          onPress={() => router.navigate('/community/me/profile')}
        />
      </ListGroup>
      <ListGroup>
        {COLLECTIONS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`me.${name}`)}
            onPress={() => router.navigate(`/community/me/${name}`)}
          />
        ))}
      </ListGroup>
      <PushSettingsSection />
      <ListGroup>
        <ListRow
          icon="book-outline"
          tone="neutral"
          title={t('rulesTitle')}
          onPress={() => router.navigate('/community/rules')}
        />
        <ListRow
          icon="ban-outline"
          tone="neutral"
          title={t('me.blocked')}
          onPress={() => router.navigate('/community/me/blocked')}
        />
      </ListGroup>
      <Button
        variant="destructive"
        icon="exit-outline"
        label={t('leave.action')}
        onPress={confirmLeaving}
      />
    </StackScreen>
  );
}
