import { COMMUNITY_LIMITS } from '@serambi/contracts/community';
import { useToast } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../common/forms/form-text-field';
import { useInvalidatePaths } from '../../common/queries/use-invalidate-paths';
import { useApi } from '../../common/session/session-context';
import { DraftScreen } from '../community/drafts/draft-screen';
import { TextWarnings } from '../community/drafts/text-warnings';
import { useDraftForm } from '../community/drafts/use-draft-form';
import { useFocusedNavigation } from '../community/use-focused-navigation';
import { PROVIDER_PATHS } from './invalidations';
import { ProviderFields, providerFormSchema } from './provider-fields';

export function NewProviderScreen(): ReactElement {
  const { t } = useTranslation('recommendations');
  const { showToast } = useToast();
  const invalidatePaths = useInvalidatePaths();
  const navigateIfFocused = useFocusedNavigation();
  const creation = useApi().useMutation('post', '/community/providers');
  const { form, draft, createSubmitHandler } = useDraftForm(providerFormSchema, {
    draftKey: 'provider.new',
    namespace: 'recommendations',
    initialValues: { name: '', phone: '', category: null, body: '' },
  });

  const submitProvider = createSubmitHandler(async (body) => {
    const { id, name } = await creation.mutateAsync({ body });
    if (name !== body.name) showToast({ tone: 'info', message: t('form.merged', { name }) });
    void invalidatePaths(...PROVIDER_PATHS);
    navigateIfFocused(() => router.replace(`/community/providers/${id}`));
  });

  return (
    <DraftScreen
      title={t('form.title')}
      draft={draft}
      error={form.submitError}
      submit={{
        label: t('recommend'),
        isLoading: form.formState.isSubmitting,
        onPress: submitProvider,
      }}
    >
      <ProviderFields control={form.control} />
      <FormTextField
        multiline
        control={form.control}
        name="body"
        label={t('note.label')}
        hint={t('note.hint')}
        counterLimit={COMMUNITY_LIMITS.commentLength}
      />
      <TextWarnings text={form.watch('body') ?? ''} />
    </DraftScreen>
  );
}
