import { type ColorName, minTouchTarget, radii, spacing } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { PressableScale } from '../primitives/pressable-scale';
import { Spinner } from '../primitives/spinner';
import { Text } from '../primitives/text';
import { createStyles } from '../theme/create-styles';
import { useIsNarrowLayout } from '../theme/use-is-narrow-layout';

const FOREGROUND_COLORS = {
  primary: 'onAccent',
  tinted: 'accent',
  neutral: 'text',
  destructive: 'text',
  text: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `destructive` is outlined, because the accent is itself close to an error red. */
  variant?: keyof typeof FOREGROUND_COLORS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Truncates a label that holds users' text. */
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  numberOfLines,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const color = FOREGROUND_COLORS[variant];
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && !isNarrow && icon && (
        <Icon name={icon} size={size === 'small' ? 18 : 20} color={color} />
      )}
      <Text
        variant="bodyStrong"
        color={color}
        align="center"
        numberOfLines={numberOfLines}
        style={size === 'small' && styles.smallLabel}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  regular: { minHeight: 52, gap: spacing.sm, paddingHorizontal: spacing.xl },
  small: { minHeight: minTouchTarget, gap: 6, paddingHorizontal: 14 },
  smallLabel: { fontSize: 14 },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentSurface },
  neutral: { backgroundColor: colors.surfaceMuted },
  destructive: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  text: { minHeight: minTouchTarget, minWidth: minTouchTarget, paddingHorizontal: spacing.sm },
}));
