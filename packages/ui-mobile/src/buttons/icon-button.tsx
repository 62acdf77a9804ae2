import { type ColorName, minTouchTarget, radii } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '../display/badge';
import { Icon, type IconName } from '../primitives/icon';
import { PressableScale } from '../primitives/pressable-scale';
import { Spinner } from '../primitives/spinner';
import { createStyles } from '../theme/create-styles';

const FOREGROUND_COLORS = {
  plain: 'text',
  tinted: 'accent',
  primary: 'onAccent',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUND_COLORS;
  /** `large` has the height and corners of a regular `Button`. */
  size?: 'regular' | 'large';
  color?: ColorName;
  /** Drawn on the corner when above 0. State it in `accessibilityLabel` too. */
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  size = 'regular',
  color = FOREGROUND_COLORS[variant],
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], variant !== 'plain' && styles[variant]]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={color} />
      )}
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: minTouchTarget, height: minTouchTarget, borderRadius: radii.full },
  large: { width: 56, height: 52, borderRadius: radii.button },
  tinted: { backgroundColor: colors.accentSurface },
  primary: { backgroundColor: colors.accent },
  badge: { position: 'absolute', top: 0, right: -2 },
}));
