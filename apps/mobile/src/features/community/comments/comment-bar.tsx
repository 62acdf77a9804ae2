import type { Post } from '@serambi/contracts/community';
import { spacing } from '@serambi/design-tokens';
import {
  Banner,
  Chip,
  Icon,
  IconButton,
  type IconName,
  Row,
  type SheetAction,
  Text,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProviderPicker } from '../../recommendations/provider-picker';
import { useOpenDialog } from '../dialogs/dialog-host';
import { InputBar } from '../drafts/input-bar';
import { TextWarnings } from '../drafts/text-warnings';
import type { CommentComposer } from './use-comment-composer';

interface AttachmentLineProps {
  icon: IconName;
  label: string;
  removeLabel: string;
  onRemove(): void;
}

function AttachmentLine({ icon, label, removeLabel, onRemove }: AttachmentLineProps): ReactElement {
  return (
    <Row gap="sm" style={{ marginVertical: -spacing.xs, marginRight: -spacing.xs }}>
      <Icon name={icon} size={18} color="accent" />
      <Text variant="label" numberOfLines={1} style={{ flex: 1 }}>
        {label}
      </Text>
      <IconButton
        icon="close"
        color="textSecondary"
        accessibilityLabel={removeLabel}
        onPress={onRemove}
      />
    </Row>
  );
}

export function CommentBar({
  post,
  composer: { form, draft, sendComment },
}: {
  post: Post;
  composer: CommentComposer;
}): ReactElement {
  const { t } = useTranslation(['community', 'recommendations']);
  const isNarrow = useIsNarrowLayout();
  const openDialog = useOpenDialog();
  const [body, replyTo, provider] = useWatch({
    control: form.control,
    name: ['body', 'replyTo', 'provider'],
  });
  const recommendAction = {
    icon: 'ribbon-outline',
    label: t('recommendations:form.title'),
    onPress: () =>
      openDialog((props) => (
        <ProviderPicker onChoose={(choice) => form.setValue('provider', choice)} {...props} />
      )),
  } satisfies SheetAction;

  return (
    <>
      {form.submitError && <Banner tone="error" message={form.submitError} />}
      <TextWarnings text={body} />
      {replyTo && (
        <AttachmentLine
          icon="arrow-undo-outline"
          label={t('comments.replyingTo', { name: replyTo.name })}
          removeLabel={t('comments.cancelReply')}
          onRemove={() => form.setValue('replyTo', null)}
        />
      )}
      {provider && (
        <AttachmentLine
          icon="ribbon-outline"
          label={t('comments.recommending', { name: provider.name })}
          removeLabel={t('comments.removeProvider')}
          onRemove={() => form.setValue('provider', null)}
        />
      )}
      {post.type === 'question' && !post.author.isMe && !provider && !replyTo && !isNarrow && (
        <Row>
          <Chip {...recommendAction} />
        </Row>
      )}
      <InputBar
        control={form.control}
        name="body"
        label={t('comments.placeholder')}
        draft={draft}
        hasContent={body.trim() !== '' || provider !== null}
        attachmentActions={[recommendAction]}
        isSending={form.formState.isSubmitting}
        onSend={sendComment}
      />
    </>
  );
}
