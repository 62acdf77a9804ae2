import { ListGroup, ListRow, Row, Section, TabScreen } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthenticatedAvatar } from '../../common/images/authenticated-image';
import { useIsFeatureEnabled, useResident } from '../../common/resident/resident-context';
import { CommunityRow } from '../community/community-row';
import { WidgetSetupRow } from '../widgets/widget-setup-row';
import { ComingSoonCard } from './coming-soon-card';
import { ContactList } from './contact-list';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const { name, photoUrl, unit, estate } = useResident();
  const hasCommunity = useIsFeatureEnabled('community');
  const hasDoors = useIsFeatureEnabled('access');

  return (
    <TabScreen overline={estate.name} title={t('title')}>
      <ListGroup>
        <ListRow
          title={t('account')}
          subtitle={`${name} · ${t('common:unitAddress', unit)}`}
          numberOfLines={2}
          leading={
            <AuthenticatedAvatar isSolid name={name} path={photoUrl} size={52} tone="accent" />
          }
          onPress={() => router.navigate('/account')}
        />
      </ListGroup>
      {(hasCommunity || hasDoors) && (
        <ListGroup>
          {hasCommunity && <CommunityRow />}
          {hasDoors && <WidgetSetupRow />}
        </ListGroup>
      )}
      <Section title={t('contacts.title')}>
        <ContactList contacts={estate.contacts} />
      </Section>
      <Row wrap gap="md" align="stretch">
        <ComingSoonCard feature="facilities" />
        <ComingSoonCard feature="fees" />
      </Row>
    </TabScreen>
  );
}
