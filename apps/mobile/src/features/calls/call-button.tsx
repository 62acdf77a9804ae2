import { Ionicons } from '@react-native-vector-icons/ionicons';
import { callColors, spacing } from '@serambi/design-tokens';
import { type IconName, PressableScale, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

const DIAMETER = 68;

interface CallButtonProps {
  label: string;
  icon: IconName;
  variant: keyof typeof callColors;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** The action has succeeded: the button is disabled, but not dimmed. */
  isComplete?: boolean;
  onPress(): void;
}

export function CallButton({
  label,
  icon,
  variant,
  isBusy = false,
  isDisabled = false,
  isComplete = false,
  onPress,
}: CallButtonProps): ReactElement {
  const { background, foreground } = callColors[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled || isComplete}
      isDimmedWhenDisabled={!isComplete}
      style={styles.button}
      onPress={onPress}
    >
      <View aria-hidden style={[styles.circle, { backgroundColor: background }]}>
        {isBusy ? (
          <ActivityIndicator color={foreground} />
        ) : (
          <Ionicons name={icon} size={30} color={foreground} />
        )}
      </View>
      <Text variant="label" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
  },
});
