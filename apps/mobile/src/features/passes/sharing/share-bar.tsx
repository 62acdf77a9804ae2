import type { Pass } from '@serambi/contracts/passes';
import { spacing } from '@serambi/design-tokens';
import { Button, IconButton, type IconName, Row, useToast } from '@serambi/ui-mobile';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../../common/i18n/use-error-toast';
import { useCanGrantAccess } from '../../../common/resident/resident-context';
import { useVisitorText } from './use-visitor-text';

interface ShareBarProps {
  pass: Pass;
  onShareText(): void;
  onShareImage(): void;
}

interface ShareAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

/** A delivery leads with copying, because its text is pasted into a delivery app's note field. */
export function ShareBar({ pass, onShareText, onShareImage }: ShareBarProps): ReactElement {
  const { t } = useTranslation('passes');
  const { showToast } = useToast();
  const { formatMessage } = useVisitorText();
  const showError = useErrorToast('passes');
  const isDisabled = !useCanGrantAccess();

  function createCopyAction(name: 'copyNote' | 'copyLink', text: string): ShareAction {
    const onPress = (): Promise<void> =>
      setStringAsync(text).then(() => showToast({ message: t(`share.${name}Done`) }), showError);
    return { label: t(`share.${name}`), icon: 'copy-outline', onPress };
  }

  const textAction: ShareAction = {
    label: t('share.text'),
    icon: 'share-outline',
    onPress: onShareText,
  };
  const imageAction: ShareAction = {
    label: t('share.image'),
    icon: 'image-outline',
    onPress: onShareImage,
  };
  const [mainAction, lastAction] =
    pass.kind === 'delivery'
      ? [createCopyAction('copyNote', formatMessage(pass)), textAction]
      : [textAction, createCopyAction('copyLink', pass.url)];

  return (
    <Row gap="sm">
      <Button
        {...mainAction}
        isDisabled={isDisabled}
        style={{ flex: 1, paddingHorizontal: spacing.sm }}
      />
      {[imageAction, lastAction].map(({ label, ...action }) => (
        <IconButton
          key={label}
          variant="tinted"
          size="large"
          accessibilityLabel={label}
          isDisabled={isDisabled}
          {...action}
        />
      ))}
    </Row>
  );
}
