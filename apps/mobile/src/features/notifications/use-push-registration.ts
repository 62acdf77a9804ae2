import { isTransientError } from '@serambi/api-client';
import { type PushCategory, pushCategorySchema } from '@serambi/contracts/notifications';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { useLanguage } from '../../common/i18n/use-language';
import { useIsOnline } from '../../common/queries/use-is-online';
import { useSession } from '../../common/session/session-context';
import type { PushChannel } from '../../ports/push-gateway';

const MAX_RETRY_COUNT = 3;

const CHANNEL_IMPORTANCES: Record<PushCategory, PushChannel['importance']> = {
  calls: 'max',
  visitorsDeliveries: 'high',
  passUsed: 'high',
  account: 'high',
  notices: 'default',
  community: 'default',
};

/** Keeps the server told of this phone's push token and language, and names Android's channels. */
export function usePushRegistration(): void {
  const { i18n } = useTranslation();
  const language = useLanguage();
  const { pushGateway, crashReporter } = useAdapters();
  const { api, realtime } = useSession();
  const isOnline = useIsOnline();
  const [hasChannels, setHasChannels] = useState(false);
  const [token, setToken] = useState<string | null>(null);
  const { mutate } = api.useMutation('put', '/devices/current/push-token', {
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });

  useEffect(() => {
    const t = i18n.getFixedT(language, 'account');
    const channels = pushCategorySchema.options.map((id) => ({
      id,
      name: t(`notifications.categories.${id}`),
      importance: CHANNEL_IMPORTANCES[id],
    }));
    pushGateway
      .configureChannels(channels)
      .then(() => setHasChannels(true), crashReporter.reportError);
  }, [pushGateway, crashReporter, i18n, language]);

  useEffect(() => {
    // Android shows the permission prompt only once a channel exists.
    if (!hasChannels) return;
    pushGateway.requestPermission().catch(crashReporter.reportError);
    return pushGateway.register(setToken);
  }, [pushGateway, crashReporter, hasChannels]);

  useEffect(() => {
    if (token && isOnline) mutate({ body: { token, language } });
  }, [token, language, isOnline, mutate]);

  // A push proves that there is a network, so a socket that is waiting to reconnect need not.
  useEffect(() => pushGateway.onMessage(() => realtime.connect()), [pushGateway, realtime]);
}
