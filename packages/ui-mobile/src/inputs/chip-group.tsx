import { screenMargin, spacing } from '@serambi/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '../primitives/icon';
import { Chip } from './chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

interface ChipRowProps {
  accessibilityLabel: string;
  role?: 'group' | 'radiogroup';
  /** Scrolls on one line to the screen's edges instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({
  accessibilityLabel,
  role = 'group',
  isScrollable,
  children,
}: ChipRowProps): ReactElement {
  const row = (
    <View
      role={role}
      aria-label={accessibilityLabel}
      style={[styles.row, isScrollable ? styles.inset : styles.wrapped]}
    >
      {children}
    </View>
  );
  if (!isScrollable) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {row}
    </ScrollView>
  );
}

interface ChipGroupProps<Value, Selection> extends Omit<ChipRowProps, 'role' | 'children'> {
  options: readonly ChipOption<Value>[];
  onChange: (selection: Selection) => void;
}

/** Selects one option. */
export function ChipGroup<Value extends string | number>({
  options,
  value: selectedValue,
  onChange,
  ...rowProps
}: ChipGroupProps<Value, Value> & { value: Value | null | undefined }): ReactElement {
  return (
    <ChipRow role="radiogroup" {...rowProps}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="radio"
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}

/** Selects any number of options. */
export function MultiChipGroup<Value extends string | number>({
  options,
  values,
  onChange,
  ...rowProps
}: ChipGroupProps<Value, Value[]> & { values: readonly Value[] }): ReactElement {
  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }
  return (
    <ChipRow {...rowProps}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          role="checkbox"
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm, rowGap: 2 },
  wrapped: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: screenMargin },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -screenMargin },
});
