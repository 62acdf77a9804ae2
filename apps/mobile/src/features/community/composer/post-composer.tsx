import {
  COMMUNITY_LIMITS,
  type Post,
  type PostType,
  postTypeSchema,
} from '@serambi/contracts/community';
import { Banner, type IconName, useIsNarrowLayout } from '@serambi/ui-mobile';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../common/forms/form-text-field';
import { goBack } from '../../../common/go-back';
import { useInvalidatePaths } from '../../../common/queries/use-invalidate-paths';
import { useApi } from '../../../common/session/session-context';
import { DraftPhotos } from '../drafts/draft-photos';
import { DraftScreen } from '../drafts/draft-screen';
import { FormChipField } from '../drafts/form-chip-field';
import { TextWarnings } from '../drafts/text-warnings';
import { useDraftForm } from '../drafts/use-draft-form';
import { ItemScreen } from '../item-screen';
import { useMembership } from '../membership/membership-context';
import { updateCachedPost } from '../posts/post-cache';
import { usePost } from '../posts/post-queries';
import { buildIdParams } from '../queries';
import { useFocusedNavigation } from '../use-focused-navigation';
import { PollOptionsField } from './poll-options-field';
import { buildPostFormValues, postFormSchema } from './post-form-schema';

const TYPE_ICONS: Record<PostType, IconName> = {
  discussion: 'chatbubbles-outline',
  question: 'help-circle-outline',
  lost: 'search-outline',
  found: 'key-outline',
  poll: 'stats-chart-outline',
};
const POLL_DURATIONS_DAYS = [1, 3, 7, 30];

/** Writes a new post, or edits `post`, whose type and audience cannot change. */
function PostComposer({ initialType, post }: { initialType: PostType; post?: Post }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  const api = useApi();
  const isNarrow = useIsNarrowLayout();
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  const navigateIfFocused = useFocusedNavigation();
  const { block } = useMembership();
  const creation = api.useMutation('post', '/community/posts');
  const update = api.useMutation('patch', '/community/posts/{id}');
  const { form, draft, createSubmitHandler } = useDraftForm(postFormSchema, {
    draftKey: `post.${post?.id ?? 'new'}`,
    namespace: 'community',
    mode: 'onSubmit',
    initialValues: buildPostFormValues(initialType, post),
    initialPhotos: post?.photos,
  });
  const { control } = form;
  const { type, body, pollOptions } = form.watch();
  const hasVotes = (post?.poll?.householdCount ?? 0) > 0;

  const submitPost = createSubmitHandler(async (values, { photoIds, headers }) => {
    if (post) {
      const changes = {
        body: values.body,
        photoIds,
        pollOptions: hasVotes ? undefined : values.pollOptions,
      };
      const updatedPost = await update.mutateAsync({ ...buildIdParams(post.id), body: changes });
      updateCachedPost(queryClient, post.id, () => updatedPost);
      navigateIfFocused(goBack);
    } else {
      const { id } = await creation.mutateAsync({ headers, body: { ...values, photoIds } });
      void invalidatePaths('/community/posts', '/community/summary');
      navigateIfFocused(() => router.replace(`/community/posts/${id}`));
    }
  });

  return (
    <DraftScreen
      title={t(post ? 'composer.editTitle' : 'composer.title')}
      draft={draft}
      error={form.submitError}
      submit={{
        label: t(post ? 'common:save' : 'composer.submit'),
        isLoading: form.formState.isSubmitting,
        onPress: submitPost,
      }}
    >
      {!post && (
        <FormChipField
          isLabelHidden
          control={control}
          name="type"
          label={t('composer.type')}
          options={postTypeSchema.options.map((value) => ({
            value,
            label: t(`post.types.${value}`),
            icon: TYPE_ICONS[value],
          }))}
        />
      )}
      <FormTextField
        multiline
        autoFocus={body === ''}
        control={control}
        name="body"
        label={t('composer.body')}
        placeholder={t(`composer.placeholders.${type}`)}
        counterLimit={COMMUNITY_LIMITS.postLength}
        style={{ minHeight: type === 'poll' && !isNarrow ? 90 : 160 }}
      />
      <TextWarnings text={[body, ...(type === 'poll' ? pollOptions : [])].join('\n')} />
      {type === 'poll' &&
        (hasVotes ? (
          <Banner
            tone="neutral"
            icon="lock-closed-outline"
            message={t('errors.poll_options_frozen')}
          />
        ) : (
          <PollOptionsField control={control} />
        ))}
      {type === 'poll' && !post && (
        <FormChipField
          control={control}
          name="pollDurationDays"
          label={t('poll.duration')}
          options={POLL_DURATIONS_DAYS.map((count) => ({
            value: count,
            label: t('poll.days', { count }),
          }))}
        />
      )}
      <DraftPhotos draft={draft} />
      {!post && (
        <FormChipField
          control={control}
          name="audience"
          label={t('composer.audience')}
          options={[
            { value: 'estate', icon: 'people-outline', label: t('composer.estateAudience') },
            {
              value: 'block',
              icon: 'business-outline',
              label: t('composer.blockAudience', { block }),
            },
          ]}
        />
      )}
    </DraftScreen>
  );
}

export function NewPostScreen(): ReactElement {
  return (
    <PostComposer
      initialType={postTypeSchema.catch('discussion').parse(useLocalSearchParams().type)}
    />
  );
}

export function EditPostScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ItemScreen title={t('composer.editTitle')} query={usePost(id)}>
      {(post) => <PostComposer initialType={post.type} post={post} />}
    </ItemScreen>
  );
}
