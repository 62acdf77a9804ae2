import {
  type Attachment,
  formatFileSize,
  MAX_ATTACHMENT_MEGABYTES,
  MEGABYTE,
} from '@serambi/contracts/files';
import { NOTICE_LIMITS } from '@serambi/contracts/notices';
import { Banner, Button, IconButton } from '@serambi/ui-web';
import { FileText, Paperclip, X } from 'lucide-react';
import { type ReactElement, useRef, useState } from 'react';
import { api } from '../../common/api/client';
import { DownloadLink } from '../../common/api/download-link';
import { type ErrorMessages, getErrorText } from '../../common/api/error-text';

const FORMATS = 'PDF, Word, Excel, PowerPoint, JPEG or PNG';
const UPLOAD_MESSAGES = {
  file_too_large: `It’s larger than ${MAX_ATTACHMENT_MEGABYTES} MB.`,
  too_many_attachments: `A notice holds up to ${NOTICE_LIMITS.attachmentCount} files.`,
  attachment_format_unsupported: `Use a ${FORMATS} file.`,
  photo_too_many_pixels: 'It has more than {limit} megapixels.',
  photo_unreadable: 'The picture is damaged.',
} satisfies ErrorMessages;

interface AttachmentsFieldProps {
  attachments: Attachment[];
  isUploading: boolean;
  onChange(attachments: Attachment[]): void;
  onUploadingChange(isUploading: boolean): void;
}

/** Resolves to the attachment, or to the reason that the file was refused. */
async function uploadAttachment(file: File, attachedCount: number): Promise<Attachment | string> {
  if (attachedCount >= NOTICE_LIMITS.attachmentCount) return UPLOAD_MESSAGES.too_many_attachments;
  if (file.size > MAX_ATTACHMENT_MEGABYTES * MEGABYTE) return UPLOAD_MESSAGES.file_too_large;
  return api
    .uploadFile('/manager/attachments', { file })
    .catch((error) => getErrorText(error, UPLOAD_MESSAGES));
}

export function AttachmentsField({
  attachments,
  isUploading,
  onChange,
  onUploadingChange,
}: AttachmentsFieldProps): ReactElement {
  const fileInput = useRef<HTMLInputElement>(null);
  const [refusals, setRefusals] = useState('');

  async function attachFiles(files: File[]): Promise<void> {
    onUploadingChange(true);
    const nextAttachments = [...attachments];
    const messages: string[] = [];
    for (const file of files) {
      const result = await uploadAttachment(file, nextAttachments.length);
      if (typeof result === 'string') messages.push(`${file.name} wasn’t attached. ${result}`);
      else nextAttachments.push(result);
    }
    setRefusals(messages.join(' '));
    onChange(nextAttachments);
    onUploadingChange(false);
  }

  return (
    <fieldset className="flex min-w-0 flex-col gap-2">
      <legend className="mb-2 text-label">Attachments</legend>
      {attachments.map(({ id, name, url, byteCount }) => (
        <div key={id} className="flex items-center gap-3 rounded-control border py-1 pl-4 pr-1">
          <FileText className="size-5 shrink-0 text-secondary" />
          <DownloadLink
            href={url}
            download={name}
            className="truncate font-semibold hover:underline"
          >
            {name}
          </DownloadLink>
          <span className="mr-auto shrink-0 text-caption text-secondary">
            {formatFileSize(byteCount)}
          </span>
          <IconButton
            type="button"
            icon={X}
            label={`Remove ${name}`}
            disabled={isUploading}
            onClick={() => onChange(attachments.filter((attachment) => attachment.id !== id))}
          />
        </div>
      ))}
      {refusals && <Banner tone="accent" message={refusals} />}
      <div className="flex flex-wrap items-center gap-3">
        <Button
          type="button"
          variant="outline"
          icon={Paperclip}
          isLoading={isUploading}
          onClick={() => fileInput.current?.click()}
        >
          Attach files
        </Button>
        <p className="text-caption text-secondary">
          {FORMATS}, up to {MAX_ATTACHMENT_MEGABYTES} MB each.
        </p>
      </div>
      <input
        ref={fileInput}
        type="file"
        hidden
        multiple
        accept=".pdf,.docx,.xlsx,.pptx,.jpg,.jpeg,.png,.webp"
        onChange={({ target }) => {
          void attachFiles([...(target.files ?? [])]);
          target.value = '';
        }}
      />
    </fieldset>
  );
}
