import { ActionSheet, Button, Column, type SheetAction, useToast } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { useErrorToast } from '../../common/i18n/use-error-toast';
import { AuthenticatedAvatar } from '../../common/images/authenticated-image';
import { useResident } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import type { PhotoRequest } from '../../ports/photo-picker';
import { useUpdateProfile } from './use-update-profile';

export function ProfilePhotoEditor(): ReactElement {
  const { t } = useTranslation('account');
  const { showToast } = useToast();
  const { photoPicker } = useAdapters();
  const { name, photoUrl } = useResident();
  const api = useApi();
  const updateProfile = useUpdateProfile();
  const [isChoosing, setIsChoosing] = useState(false);

  async function savePhoto(photoId: string | null): Promise<void> {
    await updateProfile({ photoId });
    showToast({ message: t('profile.photoSaved') });
  }

  const change = useMutation({
    async mutationFn(source: PhotoRequest['source'] | null) {
      if (!source) return savePhoto(null);
      const [photo] = await photoPicker.pickPhotos({ source, isSquare: true });
      if (!photo) return;
      const file = await photoPicker.createUploadSource(photo);
      await savePhoto((await api.uploadFile('/files/photos', { file })).id);
    },
    onError: useErrorToast(),
  });

  const actions: SheetAction[] = [
    {
      icon: 'camera-outline',
      label: t('profile.takePhoto'),
      onPress: () => change.mutate('camera'),
    },
    {
      icon: 'images-outline',
      label: t('profile.choosePhoto'),
      onPress: () => change.mutate('library'),
    },
  ];
  if (photoUrl) {
    actions.push({
      icon: 'trash-outline',
      label: t('profile.removePhoto'),
      isDestructive: true,
      onPress: () => change.mutate(null),
    });
  }

  return (
    <Column align="center" gap="md">
      <AuthenticatedAvatar isSolid name={name} path={photoUrl} size={104} tone="accent" />
      <Button
        variant="tinted"
        size="small"
        icon="camera-outline"
        label={t(photoUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
        isLoading={change.isPending}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isOpen={isChoosing}
        title={t('profile.photo')}
        actions={actions}
        onClose={() => setIsChoosing(false)}
      />
    </Column>
  );
}
