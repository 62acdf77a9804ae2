import { CircleAlert } from 'lucide-react';
import { type ReactElement, type ReactNode, useId } from 'react';
import { mergeClasses } from '../theme/merge-classes';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** Keeps the label for screen readers only, as in a table's filters. */
  isLabelHidden?: boolean;
  /** For the guardhouse. */
  isLarge?: boolean;
  className?: string;
}

interface ControlProps {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

export function FieldError({ id, message }: { id?: string; message: string }): ReactElement {
  return (
    <p id={id} role="alert" className="flex gap-1.5 text-caption font-semibold text-accent">
      <CircleAlert className="mt-px size-4 shrink-0" />
      {message}
    </p>
  );
}

/** Wraps a control in its label, hint and error. Other props pass through to `renderControl`. */
export function Field<Props extends FieldProps>({
  props: { label, hint, error, isOptional, isLabelHidden, isLarge, className, ...otherProps },
  renderControl,
}: {
  props: Props;
  renderControl: (props: Omit<Props, keyof FieldProps> & ControlProps) => ReactNode;
}): ReactElement {
  const id = useId();
  const messageId = `${id}-message`;
  return (
    <div className={mergeClasses('flex min-w-0 flex-col gap-1.5', className)}>
      <label htmlFor={id} className={isLabelHidden ? 'sr-only' : 'text-label'}>
        {label}
        {isOptional && <span className="font-normal text-secondary"> (optional)</span>}
      </label>
      {renderControl({
        ...otherProps,
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? messageId : undefined,
        className: mergeClasses(
          'w-full min-w-0 text-ellipsis rounded-control border border-input-border bg-surface px-3.5 py-2 text-primary outline-offset-[-1px] placeholder:text-secondary disabled:opacity-60 aria-[invalid=true]:border-accent',
          isLarge ? 'min-h-14 text-lg' : 'min-h-11 text-base md:text-body',
        ),
      })}
      {error && <FieldError id={messageId} message={error} />}
      {hint && !error && (
        <p id={messageId} className="text-caption text-secondary">
          {hint}
        </p>
      )}
    </div>
  );
}
