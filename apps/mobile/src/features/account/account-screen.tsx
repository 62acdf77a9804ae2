import { formatPhone } from '@serambi/contracts/auth';
import { ListGroup, ListRow, StackScreen, Text } from '@serambi/ui-mobile';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthenticatedAvatar } from '../../common/images/authenticated-image';
import { useResident } from '../../common/resident/resident-context';
import { DataSection } from './data-section';
import { DisplaySection } from './display-section';
import { NotificationsSection } from './notifications-section';
import { SecuritySection } from './security-section';
import { SignOutButton } from './sign-out-button';
import { UnitSection } from './unit-section';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { name, mobile, photoUrl } = useResident();
  return (
    <StackScreen title={t('title')}>
      <ListGroup>
        <ListRow
          title={name}
          subtitle={formatPhone(mobile)}
          leading={
            <AuthenticatedAvatar isSolid name={name} path={photoUrl} size={52} tone="accent" />
          }
          onPress={() => router.navigate('/account/profile')}
        />
      </ListGroup>
      <UnitSection />
      <NotificationsSection />
      <SecuritySection />
      <DisplaySection />
      <DataSection />
      <SignOutButton />
      <Text variant="secondary" color="textSecondary" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </StackScreen>
  );
}
