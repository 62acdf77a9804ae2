import { cursorPagination, flattenPages } from '@serambi/api-client';
import { ConfirmDialog, ListGroup, ListRow, Section, useToast } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../common/i18n/error-text';
import { useInvalidatePaths } from '../../common/queries/use-invalidate-paths';
import { useApi } from '../../common/session/session-context';
import { useTimeFormatter } from '../../common/time/use-time-formatter';
import { BiometricRow } from './biometric-row';
import { QueryStatusRow } from './query-status-row';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation('account');
  const { formatElapsed } = useTimeFormatter();
  const { showToast } = useToast();
  const getErrorText = useErrorText();
  const invalidatePaths = useInvalidatePaths();
  const api = useApi();
  const [isConfirming, setIsConfirming] = useState(false);
  const devices = api.useInfiniteQuery(
    'get',
    '/devices',
    {},
    { ...cursorPagination, staleTime: 0 },
  );
  const revocation = api.useMutation('post', '/devices/revoke-others', {
    onSuccess() {
      setIsConfirming(false);
      showToast({ message: t('devices.revoked') });
      void invalidatePaths('/devices');
    },
  });

  return (
    <Section title={t('security.title')}>
      <ListGroup>
        <BiometricRow />
        {!devices.data && <QueryStatusRow subject="devices" query={devices} />}
        {flattenPages(devices.data).map(({ id, name, platform, isCurrent, lastSeenAt }) => (
          <ListRow
            key={id}
            icon={platform === 'web' ? 'globe-outline' : 'phone-portrait-outline'}
            tone={isCurrent ? 'success' : 'neutral'}
            title={name}
            subtitle={
              isCurrent
                ? t('devices.current')
                : t('devices.lastSeen', { time: formatElapsed(lastSeenAt) })
            }
            numberOfLines={2}
          />
        ))}
        {devices.hasNextPage && (
          <ListRow title={t('devices.showMore')} onPress={() => devices.fetchNextPage()} />
        )}
        <ListRow
          icon="log-out-outline"
          title={t('devices.revoke')}
          onPress={() => {
            revocation.reset();
            setIsConfirming(true);
          }}
        />
      </ListGroup>
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('devices.revokeTitle')}
        message={t('devices.revokeMessage')}
        confirmLabel={t('devices.revokeConfirm')}
        isLoading={revocation.isPending}
        error={revocation.error && getErrorText(revocation.error)}
        onConfirm={() => revocation.mutate({})}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
