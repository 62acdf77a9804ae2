import { type Attachment, formatFileSize } from '@serambi/contracts/files';
import { Icon, ListRow, Spinner } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAdapters } from '../../common/adapters-context';
import { useErrorToast } from '../../common/i18n/use-error-toast';
import { useApi } from '../../common/session/session-context';

export function AttachmentRow({ attachment }: { attachment: Attachment }): ReactElement {
  const api = useApi();
  const { sharing } = useAdapters();
  const openAttachment = useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        bytes: await api.downloadFile(attachment.url),
        fileName: attachment.name,
        mimeType: attachment.contentType,
      }),
    onError: useErrorToast(),
  });
  return (
    <ListRow
      icon={attachment.contentType.startsWith('image/') ? 'image-outline' : 'document-text-outline'}
      tone="info"
      title={attachment.name}
      subtitle={formatFileSize(attachment.byteCount)}
      trailing={
        openAttachment.isPending ? (
          <Spinner />
        ) : (
          <Icon name="download-outline" size={22} color="textSecondary" />
        )
      }
      hasChevron={false}
      isDisabled={openAttachment.isPending}
      onPress={() => openAttachment.mutate()}
    />
  );
}
