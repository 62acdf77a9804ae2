import { getFileUrl } from '@serambi/contracts/files';
import { radii, spacing } from '@serambi/design-tokens';
import { Button, FieldMessage, Row, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AuthenticatedImage } from '../../../common/images/authenticated-image';
import { useIsOnline } from '../../../common/queries/use-is-online';
import { useOpenMenu } from '../../community/dialogs/dialog-host';
import type { OutgoingMessage } from '../outbox/outbox-reducer';
import type { Outbox } from '../outbox/use-outbox';
import { Bubble, BubbleCaption } from './bubble';
import { useCopyAction } from './use-copy-action';

/** A message that is queued or being sent, or that failed and can be sent again. */
export function PendingMessageRow({
  message,
  outbox,
}: {
  message: OutgoingMessage;
  outbox: Outbox;
}): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const openMenu = useOpenMenu();
  const createCopyAction = useCopyAction();
  const isOnline = useIsOnline();
  const status = message.status === 'queued' && isOnline ? 'sending' : message.status;
  const hasFailed = status === 'failed';

  function openOptions(): void {
    if (status === 'sending') return;
    openMenu(t('message.options'), [
      createCopyAction(message.body),
      {
        icon: 'trash-outline',
        label: t('common:delete'),
        isDestructive: true,
        onPress: () => outbox.removeMessage(message),
      },
    ]);
  }

  return (
    <>
      <Bubble isMine onOpenOptions={openOptions}>
        {message.photoId && (
          <AuthenticatedImage
            path={getFileUrl(message.photoId, 'thumbnail')}
            accessibilityLabel={t('message.photo')}
            style={styles.photo}
          />
        )}
        {message.body !== '' && <Text>{message.body}</Text>}
        <BubbleCaption
          text={t(`message.${status}`)}
          icon={hasFailed ? 'alert-circle-outline' : 'time-outline'}
        />
      </Bubble>
      {hasFailed && (
        <Row gap="sm" justify="flex-end">
          <View style={styles.error}>
            {message.errorText && <FieldMessage message={message.errorText} />}
          </View>
          <Button
            variant="tinted"
            size="small"
            icon="refresh"
            label={t('common:retry')}
            onPress={() => outbox.retryMessage(message)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: 200,
    height: 150,
    maxWidth: '100%',
    marginVertical: spacing.xs,
    borderRadius: radii.input,
  },
  error: { flexShrink: 1 },
});
