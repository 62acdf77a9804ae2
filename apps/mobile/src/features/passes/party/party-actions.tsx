import { PASS_LIMITS, type PassGroup } from '@serambi/contracts/passes';
import { Row } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../common/session/session-context';
import { EditButton, RevokeButton } from '../detail/action-buttons';
import { ConfirmRequestDialog } from '../detail/confirm-request-dialog';
import { ExtendSheet } from '../detail/extend-sheet';
import { createIdParams, usePassCache } from '../pass-queries';
import { AddGuestsSheet } from './add-guests-sheet';

export function PartyActions({ group }: { group: PassGroup }): ReactElement | null {
  const { t } = useTranslation('passes');
  const api = useApi();
  const options = { onSuccess: usePassCache().storeGroup };
  const extendGroup = api.useMutation('patch', '/pass-groups/{id}', options);
  const revokeGroup = api.useMutation('post', '/pass-groups/{id}/revoke', options);
  const [dialog, setDialog] = useState<'extend' | 'addGuests' | 'revoke' | null>(null);
  if (!group.canEdit && !group.canRevoke) return null;

  const request = createIdParams(group.id);
  const closeDialog = (): void => setDialog(null);
  return (
    <Row gap="sm" wrap>
      {group.canEdit && (
        <>
          <EditButton label={t('party.extendAll')} onPress={() => setDialog('extend')} />
          <EditButton
            label={t('party.addGuests')}
            isDisabled={group.guests.length >= PASS_LIMITS.groupGuests}
            onPress={() => setDialog('addGuests')}
          />
        </>
      )}
      {group.canRevoke && (
        <RevokeButton label={t('revokeAll.action')} onPress={() => setDialog('revoke')} />
      )}
      <AddGuestsSheet group={group} isOpen={dialog === 'addGuests'} onClose={closeDialog} />
      {dialog === 'extend' && (
        <ExtendSheet
          title={t('party.extendAll')}
          window={group}
          saveEnd={(endsAt) => extendGroup.mutateAsync({ ...request, body: { endsAt } })}
          onClose={closeDialog}
        />
      )}
      {dialog === 'revoke' && (
        <ConfirmRequestDialog
          action="revokeAll"
          sendRequest={() => revokeGroup.mutateAsync(request)}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}
