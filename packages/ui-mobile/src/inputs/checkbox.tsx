import { minTouchTarget, radii, spacing } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/icon';
import { Column } from '../primitives/layout';
import { PressableScale } from '../primitives/pressable-scale';
import { Text } from '../primitives/text';
import { createStyles } from '../theme/create-styles';
import { FieldMessage } from './field';

interface SelectionRowProps {
  role: 'checkbox' | 'radio';
  label: string;
  description?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function SelectionRow({
  role,
  label,
  description,
  isSelected,
  isDisabled,
  onPress,
}: SelectionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={[styles.indicator, styles[role], isSelected && styles.selected]}>
        {isSelected && <Icon name="checkmark-sharp" size={16} color="onAccent" />}
      </View>
      <Column flex={1}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
    </PressableScale>
  );
}

interface CheckboxProps extends Pick<SelectionRowProps, 'label' | 'description' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function Checkbox({ value, onChange, error, ...props }: CheckboxProps): ReactElement {
  return (
    <View>
      <SelectionRow
        role="checkbox"
        isSelected={value}
        onPress={() => onChange(!value)}
        {...props}
      />
      {error ? <FieldMessage message={error} /> : null}
    </View>
  );
}

export function RadioRow(props: Omit<SelectionRowProps, 'role'>): ReactElement {
  return <SelectionRow role="radio" {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: minTouchTarget,
    paddingVertical: spacing.md,
  },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  checkbox: { borderRadius: spacing.sm },
  radio: { borderRadius: radii.full },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
