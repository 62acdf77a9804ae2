import { formatPhone } from '@serambi/contracts/auth';
import { updateProfileSchema } from '@serambi/contracts/residents';
import { FormScreen, ListGroup, ListRow, Section, useToast } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../common/forms/form-text-field';
import { useDiscardGuard } from '../../common/forms/use-discard-guard';
import { useSchemaForm } from '../../common/forms/use-schema-form';
import { goBack } from '../../common/go-back';
import { useResident } from '../../common/resident/resident-context';
import { EmailRow } from './email-row';
import { ProfilePhotoEditor } from './profile-photo-editor';
import { useUpdateProfile } from './use-update-profile';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { showToast } = useToast();
  const { name, mobile } = useResident();
  const updateProfile = useUpdateProfile();
  const form = useSchemaForm(updateProfileSchema, {
    namespace: 'account',
    defaultValues: { name },
  });
  const { isDirty, isSubmitting } = form.formState;
  const { discardDialog, allowNavigation } = useDiscardGuard(isDirty);

  const submitForm = form.createSubmitHandler(async (changes) => {
    await updateProfile(changes);
    showToast({ message: t('profile.saved') });
    allowNavigation();
    goBack();
  });

  return (
    <FormScreen
      title={t('profile.title')}
      error={form.submitError}
      submit={{
        label: t('common:save'),
        isLoading: isSubmitting,
        isDisabled: !isDirty,
        onPress: submitForm,
      }}
    >
      <ProfilePhotoEditor />
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth:register.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Section title={t('profile.signInDetails')}>
        <ListGroup>
          <ListRow
            icon="call-outline"
            tone="success"
            title={formatPhone(mobile)}
            subtitle={t('profile.mobileHint')}
          />
          <EmailRow onPress={() => router.navigate('/account/email')} />
        </ListGroup>
      </Section>
      {discardDialog}
    </FormScreen>
  );
}
