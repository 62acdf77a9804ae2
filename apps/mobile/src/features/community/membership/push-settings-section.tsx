import type { PushSettings } from '@serambi/contracts/community';
import { ListGroup, Section, SwitchRow, Text } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../common/session/session-context';
import { useCommunityRequest } from '../use-community-request';
import { useMembership } from './membership-context';

const SETTING_NAMES = ['messages', 'replies', 'savedSearches'] as const;

function PushSettingRow({ name }: { name: keyof PushSettings }): ReactElement {
  const { t } = useTranslation('community');
  const { http } = useApi();
  const savedValue = useMembership().pushSettings[name];
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const { runRequest, isPending } = useCommunityRequest();

  function changeSetting(value: boolean): void {
    setRequestedValue(value);
    runRequest({
      sendRequest: () =>
        http.PATCH('/community/membership/push-settings', { body: { [name]: value } }),
      stalePaths: ['/community/summary'],
    });
  }

  return (
    <SwitchRow
      title={t(`me.push.${name}`)}
      value={isPending ? requestedValue : savedValue}
      onChange={changeSetting}
    />
  );
}

export function PushSettingsSection(): ReactElement {
  const { t } = useTranslation('community');
  return (
    <Section title={t('me.push.title')}>
      <ListGroup>
        {SETTING_NAMES.map((name) => (
          <PushSettingRow key={name} name={name} />
        ))}
      </ListGroup>
      <Text variant="secondary" color="textSecondary">
        {t('me.push.quietHours')}
      </Text>
    </Section>
  );
}
