import type { Member, ReportTargetType } from '@serambi/contracts/community';
import type { SheetAction } from '@serambi/ui-mobile';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../common/session/session-context';
import { useOpenDialog } from '../dialogs/dialog-host';
import { useConfirmRequest } from '../dialogs/use-confirm-request';
import { useMemberText } from '../members/use-member-text';
import { ReportSheet } from './report-sheet';

interface SafetyActions {
  createReportAction(
    targetType: ReportTargetType,
    targetId: string,
    onReported?: () => void,
  ): SheetAction;
  createBlockAction(member: Member, onBlocked?: () => void): SheetAction;
}

export function useSafetyActions(): SafetyActions {
  const { getMemberName } = useMemberText();
  const { t } = useTranslation('community');
  const { http } = useApi();
  const openDialog = useOpenDialog();
  const confirmRequest = useConfirmRequest();

  return {
    createReportAction: (targetType, targetId, onReported) => ({
      icon: 'flag-outline',
      label: t('report.action'),
      isDestructive: true,
      onPress: () =>
        openDialog((props) => (
          <ReportSheet
            targetType={targetType}
            targetId={targetId}
            onReported={onReported}
            {...props}
          />
        )),
    }),
    createBlockAction: (member, onBlocked) => ({
      icon: 'ban-outline',
      label: t('blocking.action', { name: getMemberName(member) }),
      isDestructive: true,
      onPress: () =>
        confirmRequest({
          isDestructive: true,
          icon: 'ban-outline',
          title: t('blocking.title', { name: getMemberName(member) }),
          message: t('blocking.message'),
          confirmLabel: t('blocking.confirm'),
          successMessage: t('blocking.blocked', { name: getMemberName(member) }),
          sendRequest: () =>
            http.PUT('/community/blocked-members/{memberId}', {
              params: { path: { memberId: member.id } },
            }),
          onSuccess: onBlocked,
        }),
    }),
  };
}
