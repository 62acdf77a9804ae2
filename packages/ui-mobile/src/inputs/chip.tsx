import { minTouchTarget, radii, spacing } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { PressableScale } from '../primitives/pressable-scale';
import { Text } from '../primitives/text';
import { createStyles } from '../theme/create-styles';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  icon,
  isSelected = false,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  const iconName = role === 'checkbox' && isSelected ? 'checkmark' : icon;
  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {iconName && <Icon name={iconName} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minWidth: minTouchTarget, maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: minTouchTarget - 6,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  label: { fontSize: 13 },
}));
