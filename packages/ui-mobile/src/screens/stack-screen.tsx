import { spacing } from '@serambi/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '../buttons/icon-button';
import { Column, Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useUiConfig } from '../theme/ui-config-provider';
import { Screen, type ScreenProps } from './screen';

/** Below this width, in points at the default text size, a title beside actions is smaller. */
const MIN_LARGE_TITLE_WIDTH = 350;

/** The header does not scroll, so its text grows only as far as a long word still fits. */
function getMaxTitleScale(width: number, hasActions: boolean): number {
  if (width >= MIN_LARGE_TITLE_WIDTH) return 1.5;
  return hasActions ? 1.15 : 1.25;
}

export interface StackScreenProps extends Omit<ScreenProps, 'header' | 'hasTabBar'> {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Overrides the default of `UiConfigProvider`. */
  onBack?: () => void;
}

export function StackScreen({
  title,
  subtitle,
  actions,
  onBack,
  ...props
}: StackScreenProps): ReactElement {
  const config = useUiConfig();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = subtitle || (actions && width / fontScale < MIN_LARGE_TITLE_WIDTH);
  const maxTitleScale = getMaxTitleScale(width, Boolean(actions));
  const header = (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={config.labels.back}
        onPress={onBack ?? config.onBack}
      />
      <Column flex={1} style={styles.titles}>
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'subtitle'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxTitleScale}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxTitleScale}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
  return <Screen header={header} {...props} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 10, paddingVertical: spacing.sm },
  titles: { paddingHorizontal: spacing.xs },
});
