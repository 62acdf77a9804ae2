import { isPassEditable, type Pass } from '@serambi/contracts/passes';
import { ActionSheet, IconButton, type SheetAction } from '@serambi/ui-mobile';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanGrantAccess } from '../../../common/resident/resident-context';
import { copyPass } from '../form/open-pass-form';
import { ConfirmRequestDialog } from './confirm-request-dialog';
import { PlateSheet } from './plate-sheet';
import { usePassRequests } from './use-pass-requests';

export function PassMenu({ pass, now }: { pass: Pass; now: Date }): ReactElement {
  const { t } = useTranslation('passes');
  const { rotateCode } = usePassRequests(pass.id);
  const canGrantAccess = useCanGrantAccess();
  const [dialog, setDialog] = useState<'menu' | 'plate' | 'replaceLink' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const editActions: SheetAction[] = [
    {
      icon: 'car-outline',
      label: t(pass.plate ? 'changePlate.action' : 'changePlate.add'),
      description: t('changePlate.description'),
      onPress: () => setDialog('plate'),
    },
    {
      icon: 'refresh-outline',
      label: t('replaceLink.confirm'),
      description: t('replaceLink.description'),
      onPress: () => setDialog('replaceLink'),
    },
  ];
  const copyAction: SheetAction = {
    icon: 'duplicate-outline',
    label: t('inviteAgain'),
    description: t('detail.copyDescription'),
    onPress: () => copyPass(pass),
  };
  const actions =
    pass.canEdit && isPassEditable(pass, now) ? [...editActions, copyAction] : [copyAction];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('detail.menu')}
        isDisabled={!canGrantAccess}
        onPress={() => setDialog('menu')}
      />
      <ActionSheet
        isOpen={dialog === 'menu'}
        title={t('detail.menu')}
        actions={actions}
        onClose={closeDialog}
      />
      {dialog === 'plate' && <PlateSheet pass={pass} onClose={closeDialog} />}
      {dialog === 'replaceLink' && (
        <ConfirmRequestDialog action="replaceLink" sendRequest={rotateCode} onClose={closeDialog} />
      )}
    </>
  );
}
