import { radii, screenMargin, spacing } from '@serambi/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/icon-button';
import { FadeIn } from '../primitives/fade-in';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { createStyles } from '../theme/create-styles';
import { useUiConfig } from '../theme/ui-config-provider';
import { Overlay, type OverlayProps } from './overlay';

interface SheetProps extends OverlayProps {
  children: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

export function Sheet({ children, footer, ...overlayProps }: SheetProps): ReactElement {
  const styles = useStyles();
  const { labels } = useUiConfig();
  const insets = useSafeAreaInsets();
  return (
    <Overlay justifyContent="flex-end" {...overlayProps}>
      <FadeIn
        offset={spacing.huge}
        style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <Row justify="space-between" style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {overlayProps.title}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={labels.close}
            onPress={overlayProps.onClose}
          />
        </Row>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </FadeIn>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingLeft: screenMargin, paddingRight: 10, paddingTop: spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: screenMargin, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: screenMargin, paddingTop: spacing.md },
}));
