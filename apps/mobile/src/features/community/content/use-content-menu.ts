import type { ContentKind, Post } from '@serambi/contracts/community';
import type { SheetAction } from '@serambi/ui-mobile';
import { useTranslation } from 'react-i18next';
import { useStartConversation } from '../../messages/use-start-conversation';
import { useOpenMenu } from '../dialogs/dialog-host';
import { useConfirmRequest } from '../dialogs/use-confirm-request';
import { useMemberText } from '../members/use-member-text';
import { useCanPost } from '../membership/membership-context';
import { useSafetyActions } from '../moderation/use-safety-actions';

interface ContentMenuOptions {
  kind: Exclude<ContentKind, 'message'>;
  item: Pick<Post, 'id' | 'author' | 'canEdit'>;
  /** Listed first. */
  extraActions?: (SheetAction | false)[];
  editItem(): void;
  deleteItem(): Promise<unknown>;
  /** The viewer has deleted or reported the item, or blocked its author. */
  onHidden?(): void;
}

/** Returns a function that builds the menu entry that deletes an item after confirmation. */
export function useDeleteAction(): (
  kind: ContentKind,
  deleteItem: () => Promise<unknown>,
  onDeleted?: () => void,
) => SheetAction {
  const { t } = useTranslation(['community', 'common']);
  const confirmRequest = useConfirmRequest();
  return (kind, deleteItem, onDeleted) => ({
    icon: 'trash-outline',
    label: t('common:delete'),
    isDestructive: true,
    onPress: () =>
      confirmRequest({
        isDestructive: true,
        icon: 'trash-outline',
        title: t(`content.deleteTitle.${kind}`),
        message: t('content.deleteMessage'),
        confirmLabel: t('common:delete'),
        successMessage: t('content.deleted'),
        sendRequest: deleteItem,
        onSuccess: onDeleted,
      }),
  });
}

/** Returns a function that opens Edit and Delete for the author, and Report and Block for others. */
export function useContentMenu(): (options: ContentMenuOptions) => void {
  const { getMemberName } = useMemberText();
  const { t } = useTranslation(['community', 'common']);
  const openMenu = useOpenMenu();
  const canPost = useCanPost();
  const createDeleteAction = useDeleteAction();
  const { createReportAction, createBlockAction } = useSafetyActions();
  const { startConversation } = useStartConversation();

  return ({
    kind,
    item: { id, author, canEdit },
    extraActions = [],
    editItem,
    deleteItem,
    onHidden,
  }) => {
    const isNeighbor = !author.isMe && !author.isFormerResident;
    openMenu(t(`content.options.${kind}`), [
      ...extraActions,
      canEdit && { icon: 'create-outline', label: t('common:edit'), onPress: editItem },
      isNeighbor &&
        canPost &&
        (kind === 'post' || kind === 'comment') && {
          icon: 'chatbubble-ellipses-outline',
          label: t('member.message', { name: getMemberName(author) }),
          onPress: () => startConversation({ targetType: kind, targetId: id }),
        },
      author.isMe
        ? createDeleteAction(kind, deleteItem, onHidden)
        : createReportAction(kind, id, onHidden),
      isNeighbor && createBlockAction(author, onHidden),
    ]);
  };
}
