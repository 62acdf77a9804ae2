import { createIdempotencyHeaders } from '@serambi/api-client';
import type { Attachment } from '@serambi/contracts/files';
import { type ManagedNotice, noticeInputSchema } from '@serambi/contracts/notices';
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  PageHeader,
  TextAreaField,
  TextField,
} from '@serambi/ui-web';
import { Send } from 'lucide-react';
import { useRouter } from 'next/navigation';
import { type KeyboardEvent, type ReactElement, useState } from 'react';
import { api } from '../../common/api/client';
import { useApiForm } from '../../common/forms/use-api-form';
import { useStaffSession } from '../auth/staff-session';
import { AttachmentsField } from './attachments-field';
import { createDraftStore, type NoticeDraft } from './notice-draft';
import { NoticePreview } from './notice-preview';

const EMPTY_DRAFT: NoticeDraft = { title: '', body: '', attachments: [] };
const textSchema = noticeInputSchema.omit({ attachmentIds: true });

/** Edits a posted notice. Without one, or from a withdrawn one, it posts a new notice. */
export function NoticeEditor({ notice }: { notice?: ManagedNotice }): ReactElement {
  const router = useRouter();
  const draftStore = createDraftStore(useStaffSession().id, notice?.id);
  const [initialDraft] = useState(() => draftStore.readDraft() ?? notice ?? EMPTY_DRAFT);
  const [attachments, setAttachments] = useState(initialDraft.attachments);
  const [isUploading, setIsUploading] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const editedId = notice?.withdrawnAt ? undefined : notice?.id;

  function closeEditor(): void {
    draftStore.clearDraft();
    router.push('/manager/notices');
  }

  const form = useApiForm({
    schema: textSchema,
    defaultValues: { title: initialDraft.title, body: initialDraft.body },
    sendRequest: async (text) => {
      const body = { ...text, attachmentIds: attachments.map(({ id }) => id) };
      if (editedId)
        await api.http.PUT('/manager/notices/{id}', { params: { path: { id: editedId } }, body });
      else
        await api.http.POST('/manager/notices', {
          body,
          headers: createIdempotencyHeaders(idempotencyKey),
        });
    },
    successMessage: editedId ? 'Notice updated' : 'Notice posted',
    onSuccess: closeEditor,
    errorMessages: {
      notice_withdrawn: 'Someone has just withdrawn this notice. Copy your text into a new one.',
      upload_expired: 'An attachment is no longer available. Remove it and attach it again.',
    },
  });

  function changeAttachments(nextAttachments: Attachment[]): void {
    setAttachments(nextAttachments);
    draftStore.writeDraft({ ...form.getValues(), attachments: nextAttachments });
  }

  /** Enter would otherwise submit the form, which notifies every resident. */
  function focusMessageOnEnter(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    event.preventDefault();
    form.setFocus('body');
  }

  function requestDiscard(): void {
    if (draftStore.readDraft()) setIsConfirmingDiscard(true);
    else closeEditor();
  }

  return (
    <form
      noValidate
      className="flex flex-col gap-6"
      onSubmit={form.submitForm}
      onChange={() => draftStore.writeDraft({ ...form.getValues(), attachments })}
    >
      <PageHeader
        overline="Notices"
        title={editedId ? 'Edit notice' : 'New notice'}
        description={
          editedId
            ? 'Residents see the change at once, marked as edited. They aren’t notified again.'
            : 'Posting notifies every resident.'
        }
        actions={
          <>
            <Button type="button" variant="outline" onClick={requestDiscard}>
              Discard
            </Button>
            <Button type="submit" icon={Send} isLoading={form.isSubmitting} disabled={isUploading}>
              {editedId ? 'Save changes' : 'Post notice'}
            </Button>
          </>
        }
      />
      {form.formError && <Banner tone="accent" message={form.formError} />}
      <div className="grid grid-cols-1 items-start gap-6 xl:grid-cols-[minmax(0,1fr)_24rem]">
        <Card>
          <div className="flex flex-col gap-5">
            <TextField
              label="Title"
              onKeyDown={focusMessageOnEnter}
              {...form.getFieldProps('title')}
            />
            <TextAreaField
              label="Message"
              rows={14}
              hint="Use **bold**, ## for a heading and - for a list. Web addresses become links."
              {...form.getFieldProps('body')}
            />
            <AttachmentsField
              attachments={attachments}
              isUploading={isUploading}
              onChange={changeAttachments}
              onUploadingChange={setIsUploading}
            />
          </div>
        </Card>
        <NoticePreview {...form.watch()} />
      </div>
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={editedId ? 'Discard your changes?' : 'Discard this notice?'}
          description="What you’ve typed and attached here will be lost."
          confirmLabel="Discard"
          onConfirm={closeEditor}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </form>
  );
}
