import { radii, spacing } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme-provider';
import { TONE_COLORS } from '../theme/tones';
import { useIsNarrowLayout } from '../theme/use-is-narrow-layout';
import { type Action, InlineAction } from './inline-action';

const DEFAULT_ICONS = {
  error: 'alert-circle',
  warning: 'warning-outline',
  success: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone === 'error' ? 'accent' : tone];
  const isNarrow = useIsNarrowLayout();
  const isActionStacked = isNarrow || Boolean(title);
  const actionButton = action && (
    <InlineAction color={foreground} isStacked={isActionStacked} {...action} />
  );
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <Column flex={1} style={[styles.text, action && isActionStacked && { paddingBottom: 0 }]}>
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary">{message}</Text>
        {isActionStacked && actionButton}
      </Column>
      {!isActionStacked && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
  },
  text: { gap: 2, paddingVertical: spacing.md },
});
