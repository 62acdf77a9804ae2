import { radii, spacing } from '@serambi/design-tokens';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { fontFamilies } from '../theme/fonts';
import { useTheme } from '../theme/theme-provider';
import { Field, type FieldProps } from './field';

export interface TextFieldProps
  extends Omit<FieldProps, 'children' | 'counter'>,
    Omit<TextInputProps, 'children'> {
  /** Shows a character counter. Unlike `maxLength` it never cuts off pasted text. */
  counterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelSuffix,
  isLabelHidden,
  error,
  warning,
  hint,
  counterLimit,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = counterLimit
    ? `${[...(inputProps.value ?? '')].length}/${counterLimit}`
    : undefined;

  return (
    <Field {...{ label, labelSuffix, isLabelHidden, error, warning, hint, counter }}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text, boxShadow: `0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: 14,
    color: colors.text,
    fontFamily: fontFamilies[400],
    fontSize: 15,
    // The frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, lineHeight: 22, textAlignVertical: 'top' },
}));
