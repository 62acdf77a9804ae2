import { createIdempotencyHeaders, isApiError } from '@serambi/api-client';
import type { Photo } from '@serambi/contracts/files';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { type SchemaForm, useSchemaForm } from '../../../common/forms/use-schema-form';
import type { Namespace } from '../../../locales';
import {
  type Draft,
  type DraftAction,
  type DraftPhoto,
  getPhotoIds,
  reduceDrafts,
  toDraftPhoto,
} from './draft-reducer';
import { useLocalState } from './local-state';

interface DraftFormOptions<Input> {
  /** Names what is being written, such as `post.new`. */
  draftKey: string;
  namespace: Namespace;
  initialValues: Input;
  initialPhotos?: Photo[];
  mode?: 'onTouched' | 'onChange' | 'onSubmit';
}

export interface DraftController {
  photos: DraftPhoto[];
  /** A photo is uploading or has failed, so the draft cannot be sent. */
  hasPendingPhotos: boolean;
  /** The form started from a stored draft, and still has it. */
  isRestored: boolean;
  updateDraft(action: DraftAction): void;
  discardDraft(): void;
}

interface Submission {
  photoIds: string[];
  headers: Record<string, string>;
}

interface DraftForm<Input extends FieldValues, Output> {
  form: SchemaForm<Input, Output>;
  draft: DraftController;
  /** The draft is discarded once `save` resolves, and kept if it rejects. */
  createSubmitHandler(
    save: (values: Output, submission: Submission) => unknown,
  ): () => Promise<void>;
}

function isUploadExpired(error: unknown): boolean {
  return isApiError(error) && error.fieldErrors.some(({ code }) => code === 'upload_expired');
}

/** A schema form whose fields and photos survive leaving the screen and restarting the app. */
export function useDraftForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: DraftFormOptions<NoInfer<Input>>,
): DraftForm<Input, Output> {
  // A refetch of the edited item must not change what the draft is compared with.
  const [{ draftKey, namespace, initialValues, initialPhotos = [], mode = 'onTouched' }] =
    useState(options);
  const { drafts } = useLocalState();
  const getStoredDraft = (): Draft | undefined => drafts.getState()[draftKey];
  const storedDraft = useSyncExternalStore(drafts.subscribe, getStoredDraft);
  const [restoredDraft] = useState(storedDraft);
  const form = useSchemaForm(schema, {
    namespace,
    mode,
    defaultValues: { ...initialValues, ...restoredDraft?.fields } as DefaultValues<Input>,
  });
  const attachedPhotos = initialPhotos.map(toDraftPhoto);

  function createInitialDraft(): Draft {
    return { idempotencyKey: randomUUID(), fields: initialValues, photos: attachedPhotos };
  }

  function updateDraft(action: DraftAction): void {
    drafts.updateState((state) => reduceDrafts(state, draftKey, createInitialDraft(), action));
  }

  function discardDraft(): void {
    form.reset(initialValues);
    updateDraft({ type: 'discarded' });
  }

  const { subscribe } = form;
  const saveFields = useEffectEvent((fields: Input) =>
    updateDraft({ type: 'fieldsChanged', fields: { ...fields } }),
  );
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveFields(values) }),
    [subscribe],
  );

  const photos = storedDraft?.photos ?? attachedPhotos;
  return {
    form,
    draft: {
      photos,
      hasPendingPhotos: getPhotoIds(photos) === null,
      isRestored:
        storedDraft !== undefined && storedDraft.idempotencyKey === restoredDraft?.idempotencyKey,
      updateDraft,
      discardDraft,
    },
    createSubmitHandler: (save) =>
      form.createSubmitHandler(async (values) => {
        const draft = getStoredDraft() ?? createInitialDraft();
        const photoIds = getPhotoIds(draft.photos);
        if (!photoIds) return;
        try {
          await save(values, { photoIds, headers: createIdempotencyHeaders(draft.idempotencyKey) });
        } catch (error) {
          if (isUploadExpired(error)) updateDraft({ type: 'uploadsExpired' });
          throw error;
        }
        discardDraft();
      }),
  };
}
