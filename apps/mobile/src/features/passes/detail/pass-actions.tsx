import { findWindowIssue, isPassEditable, PASS_LIMITS, type Pass } from '@serambi/contracts/passes';
import { Row } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EditButton, RequestButton, RevokeButton } from './action-buttons';
import { ConfirmRequestDialog } from './confirm-request-dialog';
import { ExtendSheet } from './extend-sheet';
import { usePassRequests } from './use-pass-requests';

export function PassActions({ pass, now }: { pass: Pass; now: Date }): ReactElement | null {
  const { t } = useTranslation('passes');
  const { updatePass, revokePass, setPaused } = usePassRequests(pass.id);
  const [dialog, setDialog] = useState<'extend' | 'revoke' | null>(null);
  if (!isPassEditable(pass, now) || !(pass.canEdit || pass.canRevoke)) return null;

  const { schedule, canEdit } = pass;
  const closeDialog = (): void => setDialog(null);
  const pauseAction = schedule?.isPaused ? 'resume' : 'pause';
  const startsAt = now.toISOString();
  const canStartNow =
    !schedule && startsAt < pass.startsAt && !findWindowIssue({ ...pass, startsAt }, now);

  async function addEntry(): Promise<string> {
    const { maxEntries } = await updatePass({ maxEntries: pass.maxEntries + 1 });
    return t(schedule ? 'addEntry.donePerDay' : 'addEntry.done', { maxEntries });
  }

  return (
    <Row gap="sm" wrap>
      {canEdit && canStartNow && (
        <RequestButton
          label={t('startNow.action')}
          icon="play-outline"
          style={{ width: '100%' }}
          sendRequest={() => updatePass({ startsAt }).then(() => t('startNow.done'))}
        />
      )}
      {canEdit && schedule && (
        <RequestButton
          label={t(`${pauseAction}.action`)}
          sendRequest={() => setPaused(!schedule.isPaused).then(() => t(`${pauseAction}.done`))}
        />
      )}
      {canEdit && !schedule && (
        <EditButton label={t('extend.action')} onPress={() => setDialog('extend')} />
      )}
      {canEdit && (
        <RequestButton
          label={t('addEntry.action')}
          isDisabled={pass.maxEntries >= PASS_LIMITS.entries}
          sendRequest={addEntry}
          sendUndoRequest={() =>
            updatePass({ maxEntries: pass.maxEntries }).then(() => t('addEntry.undone'))
          }
        />
      )}
      {pass.canRevoke && (
        <RevokeButton label={t('revoke.action')} onPress={() => setDialog('revoke')} />
      )}
      {dialog === 'extend' && (
        <ExtendSheet
          title={t('extend.title')}
          window={pass}
          saveEnd={(endsAt) => updatePass({ endsAt })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'revoke' && (
        <ConfirmRequestDialog action="revoke" sendRequest={revokePass} onClose={closeDialog} />
      )}
    </Row>
  );
}
