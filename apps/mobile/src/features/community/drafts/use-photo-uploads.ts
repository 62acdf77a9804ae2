import type { IconName, SheetAction } from '@serambi/ui-mobile';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../common/adapters-context';
import { useErrorText } from '../../../common/i18n/error-text';
import { useErrorToast } from '../../../common/i18n/use-error-toast';
import { useApi } from '../../../common/session/session-context';
import type { PhotoRequest, PickedPhoto } from '../../../ports/photo-picker';
import type { DraftPhoto, Upload } from './draft-reducer';
import type { DraftController } from './use-draft-form';

interface PhotoUploads {
  /** The menu entries that add photos from the camera or the library. */
  pickerActions: SheetAction[];
  retryUpload(photo: DraftPhoto): void;
}

/** Uploads a draft's photos as they are picked. An upload continues after its screen has closed. */
export function usePhotoUploads(
  { photos, updateDraft }: DraftController,
  maxCount: number,
): PhotoUploads {
  const { t } = useTranslation('community');
  const { photoPicker } = useAdapters();
  const api = useApi();
  const describeError = useErrorText('community');
  const showError = useErrorToast('community');
  const remainingCount = maxCount - photos.length;

  async function uploadPhoto(photoKey: string, source: PickedPhoto): Promise<void> {
    const setUpload = (upload: Upload): void =>
      updateDraft({ type: 'uploadChanged', photoKey, upload });
    const setProgress = (progress: number): void => setUpload({ status: 'uploading', progress });
    try {
      setProgress(0);
      const file = await photoPicker.createUploadSource(source);
      const { id } = await api.uploadFile('/files/photos', { file, onProgress: setProgress });
      setUpload({ status: 'uploaded', photoId: id });
    } catch (error) {
      setUpload({ status: 'failed', errorText: describeError(error) });
    }
  }

  async function addPhotos(source: PhotoRequest['source']): Promise<void> {
    for (const photo of await photoPicker.pickPhotos({ source, maxCount: remainingCount })) {
      const photoKey = randomUUID();
      updateDraft({ type: 'photoAdded', photoKey, source: photo });
      void uploadPhoto(photoKey, photo);
    }
  }

  const createPickerAction = (source: PhotoRequest['source'], icon: IconName): SheetAction => ({
    icon,
    label: t(`photos.${source}`),
    description: remainingCount > 0 ? undefined : t('photos.limit', { count: maxCount }),
    isDisabled: remainingCount <= 0,
    onPress: () => addPhotos(source).catch(showError),
  });

  return {
    pickerActions: [
      createPickerAction('library', 'images-outline'),
      createPickerAction('camera', 'camera-outline'),
    ],
    retryUpload: ({ key, source }) => source && uploadPhoto(key, source),
  };
}
