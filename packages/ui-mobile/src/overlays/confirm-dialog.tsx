import { spacing } from '@serambi/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../buttons/button';
import { Card } from '../display/card';
import { IconCircle } from '../display/icon-circle';
import { Banner } from '../feedback/banner';
import type { IconName } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useUiConfig } from '../theme/ui-config-provider';
import { Overlay, type OverlayProps } from './overlay';

interface ConfirmDialogProps extends OverlayProps {
  message: string;
  confirmLabel: string;
  /** The dialog stays open until the caller closes it, so it can show progress and an error. */
  onConfirm: () => void;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  icon,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  error,
  children,
  ...overlayProps
}: ConfirmDialogProps): ReactElement {
  const { labels } = useUiConfig();
  return (
    <Overlay justifyContent="center" {...overlayProps}>
      <Card style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {icon && <IconCircle icon={icon} size={48} />}
          <Column gap="sm">
            <Text role="heading" variant="subtitle">
              {overlayProps.title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
          {children}
          {error ? <Banner tone="error" message={error} /> : null}
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isLoading={isLoading}
              isDisabled={isConfirmDisabled}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? labels.cancel}
              variant="neutral"
              onPress={overlayProps.onClose}
            />
          </Column>
        </ScrollView>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    marginBottom: spacing.huge,
    padding: 0,
  },
  content: { gap: spacing.lg, padding: spacing.xxl },
});
