import { radii, spacing } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { useTheme } from '../theme/theme-provider';
import { TONE_COLORS, type Tone } from '../theme/tones';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <Text variant="label" color={foreground} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.accent }]}>
      <Text variant="overline" color="onAccent" maxFontSizeMultiplier={1.3} isTabular>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function UnreadDot({ accessibilityLabel }: { accessibilityLabel: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.dot, { backgroundColor: colors.accent }]}
    />
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge at its content width inside a stretching column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: spacing.md,
  },
  label: { fontSize: 12, lineHeight: 16 },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radii.full,
  },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
});
