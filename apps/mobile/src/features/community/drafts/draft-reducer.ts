import type { Photo } from '@serambi/contracts/files';
import { z } from 'zod';
import type { PickedPhoto } from '../../../ports/photo-picker';

const uploadSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('uploading'), progress: z.number() }),
  z.object({ status: z.literal('failed'), errorText: z.string().nullable() }),
  z.object({ status: z.literal('uploaded'), photoId: z.string() }),
]);
export type Upload = z.infer<typeof uploadSchema>;

const INTERRUPTED_UPLOAD: Upload = { status: 'failed', errorText: null };

const storedPhotoSchema = z.object({
  key: z.string(),
  /** The local file. Null for a photo of the item that is being edited. */
  source: z.object({ uri: z.string(), width: z.number(), height: z.number() }).nullable(),
  upload: uploadSchema.transform(
    (upload): Upload => (upload.status === 'uploading' ? INTERRUPTED_UPLOAD : upload),
  ),
});
export type DraftPhoto = z.infer<typeof storedPhotoSchema>;

const storedDraftSchema = z.object({
  /** Stored with the draft, so that a retry after a restart creates no second item. */
  idempotencyKey: z.string(),
  fields: z.record(z.string(), z.unknown()),
  photos: z.array(storedPhotoSchema),
});
export type Draft = z.infer<typeof storedDraftSchema>;

/** Parses drafts from storage. An upload that a restart interrupted has failed. */
export const storedDraftsSchema = z.record(z.string(), storedDraftSchema);
export type Drafts = z.infer<typeof storedDraftsSchema>;

export type DraftAction =
  | { type: 'fieldsChanged'; fields: Draft['fields'] }
  | { type: 'photoAdded'; photoKey: string; source: PickedPhoto }
  | { type: 'uploadChanged'; photoKey: string; upload: Upload }
  | { type: 'photoRemoved' | 'coverChosen'; photoKey: string }
  | { type: 'uploadsExpired' }
  | { type: 'discarded' };

function reducePhotos(photos: DraftPhoto[], action: DraftAction): DraftPhoto[] {
  switch (action.type) {
    case 'photoAdded':
      return [
        ...photos,
        {
          key: action.photoKey,
          source: action.source,
          upload: { status: 'uploading', progress: 0 },
        },
      ];
    case 'uploadChanged':
      return photos.map((photo) =>
        photo.key === action.photoKey ? { ...photo, upload: action.upload } : photo,
      );
    case 'photoRemoved':
      return photos.filter(({ key }) => key !== action.photoKey);
    case 'coverChosen':
      return [
        ...photos.filter(({ key }) => key === action.photoKey),
        ...photos.filter(({ key }) => key !== action.photoKey),
      ];
    case 'uploadsExpired':
      return photos.map((photo) =>
        photo.source ? { ...photo, upload: INTERRUPTED_UPLOAD } : photo,
      );
    default:
      return photos;
  }
}

function serializeContent({ fields, photos }: Draft): string {
  return JSON.stringify([fields, photos]);
}

/** Applies `action` to the draft `draftKey`. A draft is kept only while it differs from `initialDraft`. */
export function reduceDrafts(
  drafts: Drafts,
  draftKey: string,
  initialDraft: Draft,
  action: DraftAction,
): Drafts {
  const { [draftKey]: draft = initialDraft, ...otherDrafts } = drafts;
  if (action.type === 'discarded') return otherDrafts;
  const nextDraft =
    action.type === 'fieldsChanged'
      ? { ...draft, fields: action.fields }
      : { ...draft, photos: reducePhotos(draft.photos, action) };
  const isUnchanged = serializeContent(nextDraft) === serializeContent(initialDraft);
  return isUnchanged ? otherDrafts : { ...otherDrafts, [draftKey]: nextDraft };
}

export function toDraftPhoto({ id }: Pick<Photo, 'id'>): DraftPhoto {
  return { key: id, source: null, upload: { status: 'uploaded', photoId: id } };
}

/** Returns the ids to attach, in order, or null unless every photo is uploaded. */
export function getPhotoIds(photos: DraftPhoto[]): string[] | null {
  const photoIds = photos.flatMap(({ upload }) =>
    upload.status === 'uploaded' ? upload.photoId : [],
  );
  return photoIds.length === photos.length ? photoIds : null;
}
