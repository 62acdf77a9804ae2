import { radii, spacing } from '@serambi/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { PressableScale } from '../primitives/pressable-scale';
import { createStyles } from '../theme/create-styles';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  /** Replaces a pressable card's text for screen readers. */
  accessibilityLabel?: string;
  gap?: keyof typeof spacing;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  onPress,
  accessibilityLabel,
  gap,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, gap && { gap: spacing[gap] }, style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
