import type { Pass } from '@serambi/contracts/passes';
import { ListGroup, ListRow, Section } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { usePassOverview } from '../pass-queries';

export function PassDetails({ pass }: { pass: Pass }): ReactElement {
  const { t } = useTranslation('passes');
  const time = useTimeFormatter();
  const doorNames = usePassOverview()
    .data?.doors.filter((door) => pass.doorIds.includes(door.id))
    .map((door) => door.name)
    .join(t('listSeparator'));

  return (
    <Section title={t('detail.details')}>
      <ListGroup>
        {doorNames !== undefined && (
          <ListRow
            icon="key-outline"
            tone="neutral"
            title={t('doors')}
            subtitle={doorNames || t('form.noDoors')}
          />
        )}
        {pass.plate !== null && (
          <ListRow icon="car-outline" tone="neutral" title={t('plate')} subtitle={pass.plate} />
        )}
        <ListRow
          icon="person-outline"
          tone="neutral"
          title={t('detail.createdBy', { name: pass.creatorName })}
          subtitle={time.formatDateTime(pass.createdAt)}
        />
        {pass.groupId !== null && (
          <ListRow
            icon="people-outline"
            tone="neutral"
            title={t('detail.viewParty')}
            onPress={() => router.dismissTo(`/passes/groups/${pass.groupId}`)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
