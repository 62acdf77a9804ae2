import { radii, spacing } from '@serambi/design-tokens';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../primitives/text';
import { createStyles } from '../theme/create-styles';
import { Field, type FieldProps } from './field';

const DIGIT_INDEXES = [0, 1, 2, 3, 4, 5];

interface CodeFieldProps extends Pick<FieldProps, 'label' | 'isLabelHidden' | 'hint' | 'error'> {
  value: string;
  onChangeText: (digits: string) => void;
  /** Called when the sixth digit is typed, pasted or filled in by the system. */
  onComplete?: (digits: string) => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** Six cells under one transparent input, so paste and one-time-code autofill work. */
export function CodeField({
  value,
  onChangeText,
  onComplete,
  autoFocus,
  ref,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, DIGIT_INDEXES.length - 1) : -1;

  function handleChangeText(text: string): void {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, DIGIT_INDEXES.length);
    if (digits === value) return;
    onChangeText(digits);
    if (digits.length === DIGIT_INDEXES.length) onComplete?.(digits);
  }

  return (
    <Field {...fieldProps}>
      <View>
        <View aria-hidden style={styles.cells}>
          {DIGIT_INDEXES.map((index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.active,
                Boolean(fieldProps.error) && styles.invalid,
              ]}
            >
              <Text variant="subtitle" isTabular>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={fieldProps.label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.text },
  invalid: { borderColor: colors.accent },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
