import { ChevronDown } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { mergeClasses } from '../theme/merge-classes';
import { Field, type FieldProps } from './field';

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
}

/** Converts a map from values to labels into options, in the map's order. */
export function toOptions<Value extends string>(
  labels: Record<Value, string>,
): SelectOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface SelectFieldProps extends FieldProps, ComponentProps<'select'> {
  options: readonly SelectOption[];
  /** The label of a first option whose value is empty. */
  emptyLabel?: string;
}

export function SelectField({ options, emptyLabel, ...props }: SelectFieldProps): ReactElement {
  return (
    <Field
      props={props}
      renderControl={({ className, ...controlProps }) => (
        <div className="relative">
          <select
            className={mergeClasses(className, 'appearance-none truncate pr-10')}
            {...controlProps}
          >
            {emptyLabel && <option value="">{emptyLabel}</option>}
            {options.map(({ value, label }) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
          <ChevronDown className="pointer-events-none absolute inset-y-0 right-3 my-auto size-[18px] text-secondary" />
        </div>
      )}
    />
  );
}

interface FilterSelectProps<Value extends string> {
  label: string;
  /** The option that applies no filter, such as "All blocks". */
  emptyLabel: string;
  options: readonly SelectOption<NoInfer<Value>>[];
  value: Value | undefined;
  onValueChange: (value: NoInfer<Value> | undefined) => void;
}

export function FilterSelect<Value extends string>({
  value,
  onValueChange,
  ...props
}: FilterSelectProps<Value>): ReactElement {
  return (
    <SelectField
      isLabelHidden
      className="basis-36 md:basis-44"
      value={value ?? ''}
      onChange={({ target }) =>
        onValueChange(props.options.find((option) => option.value === target.value)?.value)
      }
      {...props}
    />
  );
}
