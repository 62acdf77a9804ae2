import { Badge, ListGroup, ListRow, Section } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthenticatedAvatar } from '../../common/images/authenticated-image';
import { persistedQuery } from '../../common/queries/query-cache';
import { useResident } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import { QueryStatusRow } from './query-status-row';
import { UnitStatusBanner } from './unit-status-banner';

const STATUS_TONES = { active: 'success', suspended: 'warning', pending: 'warning' } as const;

export function UnitSection(): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { id, unit } = useResident();
  const household = useApi().useQuery('get', '/me/household', undefined, persistedQuery);
  const tone = STATUS_TONES[unit.accessStatus];

  return (
    <Section title={t('unit.title')}>
      <UnitStatusBanner />
      <ListGroup>
        <ListRow
          icon="key-outline"
          tone={tone}
          title={t('unit.accessStatus')}
          subtitle={t('common:unitAddress', unit)}
          isTrailingWide
          trailing={<Badge tone={tone} label={t(`unit.status.${unit.accessStatus}`)} />}
        />
        {household.data?.items.map((member) => (
          <ListRow
            key={member.id}
            leading={
              <AuthenticatedAvatar
                name={member.name}
                path={member.photoUrl}
                tone={member.id === id ? 'accent' : undefined}
              />
            }
            title={member.name}
            subtitle={t(`auth:roles.${member.role}`)}
            trailing={member.id === id && <Badge label={t('unit.you')} />}
          />
        )) ?? <QueryStatusRow subject="household" query={household} />}
      </ListGroup>
    </Section>
  );
}
