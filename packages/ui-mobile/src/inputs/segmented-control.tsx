import { minTouchTarget, radii, spacing } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableScale } from '../primitives/pressable-scale';
import { Text } from '../primitives/text';
import { createStyles } from '../theme/create-styles';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments wrap onto further lines when their labels do not fit. */
export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: colorScheme === 'dark' ? colors.surface : colors.surfaceMuted,
  },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: minTouchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input - 3,
  },
  selected: {
    backgroundColor: colorScheme === 'dark' ? colors.inverseSurface : colors.surface,
    boxShadow: shadows.card,
  },
  label: { fontSize: 13 },
}));
