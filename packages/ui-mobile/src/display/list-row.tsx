import { spacing } from '@serambi/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { PressableScale } from '../primitives/pressable-scale';
import { Text } from '../primitives/text';
import type { Tone } from '../theme/tones';
import { useIsNarrowLayout } from '../theme/use-is-narrow-layout';
import { IconCircle } from './icon-circle';

/** Above this text size, a value goes under the title instead of beside it. */
const MAX_INLINE_FONT_SCALE = 1.3;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown in a tinted circle. Use `leading` for anything else. */
  icon?: IconName;
  tone?: Tone;
  /** Decorative: like `icon`, it is omitted in a narrow layout. */
  leading?: ReactNode;
  /** The current value of a setting, shown at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** `trailing` goes under the text in a narrow layout. */
  isTrailingWide?: boolean;
  onPress?: () => void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  /** Truncates the title and the subtitle. */
  numberOfLines?: number;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  isTrailingWide,
  onPress,
  hasChevron = Boolean(onPress),
  numberOfLines,
  isDisabled,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const isValueStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const isNarrow = useIsNarrowLayout();
  const isTrailingStacked = isNarrow && isTrailingWide;
  const content = (
    <>
      {!isNarrow && (icon ? <IconCircle icon={icon} tone={tone} /> : leading)}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {value && isValueStacked ? <Text color="textSecondary">{value}</Text> : null}
        {isTrailingStacked && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {value && !isValueStacked ? (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {!isTrailingStacked && trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  stackedTrailing: { flexDirection: 'row', marginTop: spacing.sm },
  value: { maxWidth: '55%' },
});
