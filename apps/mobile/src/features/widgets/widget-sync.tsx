import { isApiError, NetworkError } from '@serambi/api-client';
import { type ReactElement, useEffect } from 'react';
import { useAdapters } from '../../common/adapters-context';
import { useLanguage } from '../../common/i18n/use-language';
import { persistedQuery } from '../../common/queries/query-cache';
import { SessionScope, useSession, useSessionState } from '../../common/session/session-context';
import { type WidgetDoor, writeWidgetItem } from './runtime/widget-storage';
import { getWidgetTexts } from './runtime/widget-texts';
import { clearWidgetAccount, syncWidgetAccount } from './widget-account';

const NO_DOORS: WidgetDoor[] = [];

function AccountSync(): null {
  const { widget, crashReporter } = useAdapters();
  const session = useSession();
  const profileQuery = session.api.useQuery('get', '/me', undefined, persistedQuery);
  const isApproved = profileQuery.data?.status === 'approved';
  const doorsQuery = session.api.useQuery('get', '/doors', undefined, {
    ...persistedQuery,
    enabled: isApproved,
  });
  const residentId = profileQuery.data?.id;
  const grantedDoors = isApproved ? doorsQuery.data?.items : NO_DOORS;
  // The server's clock offset is unknown until a response arrives, and is renewed by each one.
  const respondedAtMs =
    profileQuery.isSuccess && profileQuery.isFetchedAfterMount ? profileQuery.dataUpdatedAt : null;

  useEffect(() => {
    if (!respondedAtMs || !residentId || !grantedDoors) return;
    syncWidgetAccount(widget, { session, residentId, isApproved, grantedDoors }).catch(
      (error: unknown) => {
        // The next sync repeats a failed request.
        if (!(error instanceof NetworkError || isApiError(error))) crashReporter.reportError(error);
      },
    );
  }, [widget, crashReporter, session, residentId, isApproved, grantedDoors, respondedAtMs]);

  return null;
}

/** Keeps the widget's language and doors current, and clears its doors when the session ends. */
export function WidgetSync(): ReactElement {
  const { widget, crashReporter } = useAdapters();
  const { status } = useSessionState();
  const language = useLanguage();

  useEffect(() => {
    writeWidgetItem(widget.storage, 'texts', getWidgetTexts(language))
      .then(widget.reloadWidgets)
      .catch(crashReporter.reportError);
  }, [widget, crashReporter, language]);

  useEffect(() => {
    if (status === 'signedOut') clearWidgetAccount(widget).catch(crashReporter.reportError);
  }, [widget, crashReporter, status]);

  return (
    <SessionScope>
      <AccountSync />
    </SessionScope>
  );
}
