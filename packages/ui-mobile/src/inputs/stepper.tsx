import type { ReactElement } from 'react';
import { IconButton } from '../buttons/icon-button';
import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';

interface StepperProps {
  accessibilityLabel: string;
  decrementLabel: string;
  incrementLabel: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  accessibilityLabel,
  decrementLabel,
  incrementLabel,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  return (
    <Row role="group" aria-label={accessibilityLabel} gap="xs">
      <IconButton
        icon="remove"
        variant="tinted"
        accessibilityLabel={decrementLabel}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="heading" align="center" isTabular style={{ minWidth: 28 }}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="tinted"
        accessibilityLabel={incrementLabel}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
