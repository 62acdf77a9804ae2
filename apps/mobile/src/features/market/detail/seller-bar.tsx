import type { Listing } from '@serambi/contracts/community';
import { Button, type ButtonProps, Row, type SheetAction } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenMenu } from '../../community/dialogs/dialog-host';
import { useMemberText } from '../../community/members/use-member-text';
import { useSellerActions } from './use-seller-actions';

/** The status changes that the seller can make now. */
export function SellerBar({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('market');
  const { getMemberName, getBlockLabel } = useMemberText();
  const openMenu = useOpenMenu();
  const actions = useSellerActions(listing.id);

  function chooseBuyer(title: string, onChoose: (conversationId: string | null) => void): void {
    const choices = listing.enquiries.map(
      ({ member, conversationId }, index): SheetAction => ({
        icon: 'person-outline',
        label: `${index + 1}. ${getMemberName(member)}`,
        description: getBlockLabel(member.block),
        onPress: () => onChoose(conversationId),
      }),
    );
    if (choices.length === 0) onChoose(null);
    else
      openMenu(title, [
        ...choices,
        { icon: 'people-outline', label: t('seller.someoneElse'), onPress: () => onChoose(null) },
      ]);
  }

  const buttons: (ButtonProps | false)[] = [
    listing.canRenew && {
      label: t('seller.renew'),
      icon: 'refresh',
      variant: 'tinted',
      onPress: actions.renewListing,
    },
    listing.canReserve &&
      listing.type !== 'request' && {
        label: t('seller.reserve'),
        variant: 'tinted',
        onPress: () => chooseBuyer(t('seller.reserveFor'), actions.reserveListing),
      },
    listing.canRelease && {
      label: t('seller.release'),
      variant: 'tinted',
      onPress: actions.releaseListing,
    },
    listing.canUndoSold && {
      label: t('seller.undoSold'),
      icon: 'arrow-undo-outline',
      variant: 'tinted',
      onPress: actions.undoSold,
    },
    listing.canMarkSold && {
      label: t(`seller.markSold.${listing.type}`),
      onPress: () =>
        listing.status === 'reserved'
          ? actions.markSold(listing.buyerConversationId)
          : chooseBuyer(t('seller.soldTo'), actions.markSold),
    },
  ];

  return (
    <Row wrap gap="sm">
      {buttons.map(
        (button) =>
          button && (
            <Button
              key={button.label}
              isDisabled={actions.isPending}
              style={{ flexGrow: 1 }}
              {...button}
            />
          ),
      )}
    </Row>
  );
}
