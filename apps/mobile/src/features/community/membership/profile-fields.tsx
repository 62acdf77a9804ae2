import { COMMUNITY_LIMITS, type SaveMembershipInput } from '@serambi/contracts/community';
import { getFileUrl } from '@serambi/contracts/files';
import {
  Card,
  Column,
  Divider,
  Icon,
  IconButton,
  IconCircle,
  Row,
  SwitchRow,
  Text,
} from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../../common/adapters-context';
import { FormTextField } from '../../../common/forms/form-text-field';
import { useErrorToast } from '../../../common/i18n/use-error-toast';
import { AuthenticatedAvatar } from '../../../common/images/authenticated-image';
import { useResident } from '../../../common/resident/resident-context';
import { useApi } from '../../../common/session/session-context';
import { useMemberText } from '../members/use-member-text';

/** The member's name, photo and block, under a preview of what neighbours see. */
export function ProfileFields({
  control,
}: {
  control: Control<SaveMembershipInput>;
}): ReactElement {
  const { t } = useTranslation('community');
  const { photoPicker } = useAdapters();
  const { unit } = useResident();
  const { getBlockLabel } = useMemberText();
  const api = useApi();
  const displayName = useWatch({ control, name: 'displayName' }).trim();
  const { field: photoId } = useController({ control, name: 'photoId' });
  const { field: isBlockVisible } = useController({ control, name: 'isBlockVisible' });

  const upload = useMutation({
    async mutationFn() {
      const [photo] = await photoPicker.pickPhotos({ source: 'library', isSquare: true });
      if (!photo) return;
      const file = await photoPicker.createUploadSource(photo);
      photoId.onChange((await api.uploadFile('/files/photos', { file })).id);
    },
    onError: useErrorToast('community'),
  });

  return (
    <>
      <Card gap="md">
        <Text variant="overline" color="accent">
          {t('profile.preview')}
        </Text>
        <Row gap="md" testID="member-preview">
          {displayName || photoId.value ? (
            <AuthenticatedAvatar
              name={displayName}
              path={photoId.value && getFileUrl(photoId.value, 'thumbnail')}
              size={52}
            />
          ) : (
            <IconCircle icon="person-outline" tone="neutral" size={52} />
          )}
          <Column flex={1}>
            <Text
              variant="heading"
              color={displayName ? 'text' : 'textSecondary'}
              numberOfLines={2}
            >
              {displayName || t('profile.namePlaceholder')}
            </Text>
            {isBlockVisible.value && (
              <Text variant="secondary" color="textSecondary">
                {getBlockLabel(unit.block)}
              </Text>
            )}
          </Column>
          <IconButton
            variant="tinted"
            icon={photoId.value ? 'trash-outline' : 'camera-outline'}
            accessibilityLabel={t(photoId.value ? 'profile.removePhoto' : 'profile.addPhoto')}
            isLoading={upload.isPending}
            onPress={() => (photoId.value ? photoId.onChange(null) : upload.mutate())}
          />
        </Row>
        <Divider />
        <Row gap="sm">
          <Icon name="lock-closed-outline" size={16} color="success" />
          <Text variant="secondary" color="textSecondary">
            {t('profile.privacy')}
          </Text>
        </Row>
      </Card>
      <View>
        <FormTextField
          control={control}
          name="displayName"
          label={t('profile.displayName')}
          hint={t('profile.displayNameHint')}
          autoCapitalize="words"
          autoComplete="nickname"
          counterLimit={COMMUNITY_LIMITS.displayNameLength}
        />
        <SwitchRow
          title={t('profile.showBlock')}
          value={isBlockVisible.value ?? true}
          onChange={isBlockVisible.onChange}
        />
      </View>
    </>
  );
}
