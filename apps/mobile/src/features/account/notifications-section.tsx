import type { Feature } from '@serambi/contracts/estates';
import type { NotificationPrefs } from '@serambi/contracts/notifications';
import { Banner, ListGroup, Section, SwitchRow } from '@serambi/ui-mobile';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { useErrorToast } from '../../common/i18n/use-error-toast';
import { persistedQuery } from '../../common/queries/query-cache';
import { useIsOnline } from '../../common/queries/use-is-online';
import { useResident } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import { QueryStatusRow } from './query-status-row';

type Category = keyof NotificationPrefs;

const CATEGORIES: { category: Category; feature?: Feature }[] = [
  { category: 'calls', feature: 'intercom' },
  { category: 'notices', feature: 'notices' },
  { category: 'visitorsDeliveries' },
  { category: 'passUsed', feature: 'passes' },
];

function CategoryRow({
  category,
  isEnabled,
}: {
  category: Category;
  isEnabled: boolean;
}): ReactElement {
  const { t } = useTranslation('account');
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const update = useApi().useMutation('put', '/prefs', {
    // One scope sends the changes in order, so that the last response is the current state.
    scope: { id: 'prefs' },
    onSuccess: (prefs) => queryClient.setQueryData(['get', '/prefs'], prefs),
    onError: useErrorToast(),
  });
  const pendingValue = update.isPending ? update.variables.body[category] : undefined;

  return (
    <SwitchRow
      title={t(`notifications.categories.${category}`)}
      subtitle={t(`notifications.descriptions.${category}`)}
      isDisabled={!isOnline}
      value={pendingValue ?? isEnabled}
      onChange={(value) => update.mutate({ body: { [category]: value } })}
    />
  );
}

export function NotificationsSection(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { pushGateway } = useAdapters();
  const { enabledFeatures } = useResident().estate;
  const prefs = useApi().useQuery('get', '/prefs', undefined, persistedQuery);
  const permission = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => pushGateway.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  return (
    <Section title={t('notifications.title')}>
      {permission.data === false && (
        <Banner
          tone="warning"
          message={t('notifications.blocked')}
          action={{ label: t('common:openSettings'), onPress: openSettings }}
        />
      )}
      <ListGroup>
        {prefs.data ? (
          CATEGORIES.filter(({ feature }) => !feature || enabledFeatures.includes(feature)).map(
            ({ category }) => (
              <CategoryRow key={category} category={category} isEnabled={prefs.data[category]} />
            ),
          )
        ) : (
          <QueryStatusRow subject="settings" query={prefs} />
        )}
      </ListGroup>
    </Section>
  );
}
