import { type ColorName, minTouchTarget } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../primitives/pressable-scale';
import { Text } from '../primitives/text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface InlineActionProps extends Action {
  color: ColorName;
  /** The button is under the message instead of beside it, and is underlined to stand apart. */
  isStacked?: boolean;
}

/** The text button at the end of a banner or a toast. */
export function InlineAction({
  label,
  onPress,
  color,
  isStacked,
}: InlineActionProps): ReactElement {
  return (
    <PressableScale onPress={() => onPress()} style={[styles.action, isStacked && styles.stacked]}>
      <Text variant="label" color={color} align="center" style={isStacked && styles.stackedLabel}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  action: {
    justifyContent: 'center',
    minWidth: minTouchTarget,
    maxWidth: '40%',
    minHeight: minTouchTarget,
  },
  stacked: { alignSelf: 'flex-start', maxWidth: '100%' },
  stackedLabel: { textAlign: 'left', textDecorationLine: 'underline' },
});
