import { type ComponentProps, type ReactElement, type ReactNode, useId } from 'react';
import { mergeClasses } from '../theme/merge-classes';
import { FieldError, type FieldProps } from './field';

type ChoiceProps = Pick<FieldProps, 'label' | 'hint' | 'isLabelHidden'> &
  Omit<ComponentProps<'input'>, 'type'>;

const BOX_CLASSES = 'size-5 accent-accent';
const SWITCH_CLASSES =
  'order-last ml-auto h-[24px] w-[44px] appearance-none rounded-full bg-input-border p-0.5 transition-colors before:block before:size-5 before:rounded-full before:bg-surface before:transition-transform checked:bg-accent checked:before:translate-x-full';

function Choice({
  label,
  hint,
  isLabelHidden,
  className,
  inputClasses,
  ...props
}: ChoiceProps & { type: 'checkbox' | 'radio'; inputClasses: string }): ReactElement {
  const id = useId();
  return (
    <label
      className={mergeClasses(
        'relative flex min-h-11 cursor-pointer items-center gap-3 has-[:disabled]:cursor-default has-[:disabled]:opacity-60',
        className,
      )}
    >
      <input
        aria-labelledby={`${id}-label`}
        aria-describedby={hint && `${id}-hint`}
        className={mergeClasses('shrink-0 cursor-[inherit]', inputClasses)}
        {...props}
      />
      <span className={isLabelHidden ? 'sr-only' : 'flex min-w-0 flex-col gap-0.5 py-1'}>
        <span id={`${id}-label`} className="text-label">
          {label}
        </span>
        {hint && (
          <span id={`${id}-hint`} className="text-caption text-secondary">
            {hint}
          </span>
        )}
      </span>
    </label>
  );
}

export function Checkbox(props: ChoiceProps): ReactElement {
  return <Choice type="checkbox" inputClasses={BOX_CLASSES} {...props} />;
}

export function Radio(props: ChoiceProps): ReactElement {
  return <Choice type="radio" inputClasses={BOX_CLASSES} {...props} />;
}

export function Switch(props: ChoiceProps): ReactElement {
  return <Choice type="checkbox" role="switch" inputClasses={SWITCH_CLASSES} {...props} />;
}

interface ChoiceGroupProps extends Pick<FieldProps, 'label' | 'hint' | 'error' | 'className'> {
  children: ReactNode;
}

/** Labels a set of checkboxes, radios or switches. `className` lays them out. */
export function ChoiceGroup({
  label,
  hint,
  error,
  className,
  children,
}: ChoiceGroupProps): ReactElement {
  return (
    <fieldset className="min-w-0">
      <legend className="text-label">{label}</legend>
      {hint && <p className="mt-1 text-caption text-secondary">{hint}</p>}
      <div className={mergeClasses('mt-1', className)}>{children}</div>
      {error && <FieldError message={error} />}
    </fieldset>
  );
}
