import type { CreatePassInput } from '@serambi/contracts/passes';
import { Button, Row } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { useErrorToast } from '../../common/i18n/use-error-toast';
import { useCanGrantAccess } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import { getPresetWindow } from './form/time-presets';
import { useCreationAttempt } from './form/use-creation-attempt';
import { usePassCache, usePassOverview } from './pass-queries';

export function PassQuickActions(): ReactElement {
  const { t } = useTranslation('passes');
  const api = useApi();
  const { haptics } = useAdapters();
  const canGrantAccess = useCanGrantAccess();
  const overview = usePassOverview();
  const { storePass } = usePassCache();
  const { prepareRequest, resetAttempt } = useCreationAttempt<CreatePassInput>();
  const createPass = api.useMutation('post', '/passes');

  const createDelivery = useMutation({
    async mutationFn() {
      // A query would pause while offline, and the pass would be created on reconnection.
      const { data } = overview.isStale ? await api.http.GET('/passes/overview') : overview;
      const doorIds = data?.doors.map((door) => door.id) ?? [];
      const input = { kind: 'delivery', maxEntries: 1, doorIds } as const;
      const window = getPresetWindow('delivery', api.clock.getTime());
      return createPass.mutateAsync(prepareRequest({ ...input, ...window }, input));
    },
    onSuccess(pass) {
      resetAttempt();
      storePass(pass);
      haptics.playFeedback('success');
      router.navigate(`/passes/${pass.id}`);
    },
    onError: useErrorToast('passes'),
  });

  return (
    <Row gap="md" wrap>
      <Button
        label={t('newPass')}
        icon="add"
        isDisabled={!canGrantAccess}
        onPress={() => router.navigate('/passes/new')}
        style={{ flexGrow: 10 }}
      />
      <Button
        label={t('kinds.delivery')}
        icon="bicycle-outline"
        variant="tinted"
        isDisabled={!canGrantAccess}
        isLoading={createDelivery.isPending}
        onPress={createDelivery.mutate}
        style={{ flexGrow: 1 }}
      />
    </Row>
  );
}
