import { Search } from 'lucide-react';
import type { ComponentProps, ReactElement } from 'react';
import { mergeClasses } from '../theme/merge-classes';
import { Field, type FieldProps } from './field';

const MAX_SEARCH_LENGTH = 80;

type TextFieldProps = FieldProps & ComponentProps<'input'>;

export function TextField(props: TextFieldProps): ReactElement {
  return <Field props={props} renderControl={(controlProps) => <input {...controlProps} />} />;
}

export function TextAreaField(props: FieldProps & ComponentProps<'textarea'>): ReactElement {
  return (
    <Field
      props={props}
      renderControl={({ className, ...controlProps }) => (
        <textarea rows={3} className={mergeClasses(className, 'py-2.5')} {...controlProps} />
      )}
    />
  );
}

interface SearchFieldProps extends Omit<TextFieldProps, 'onChange'> {
  onValueChange: (value: string) => void;
}

export function SearchField({
  onValueChange,
  className,
  ...props
}: SearchFieldProps): ReactElement {
  return (
    <Field
      props={{ isLabelHidden: true, className: className ?? 'flex-[3_1_15rem]', ...props }}
      renderControl={({ className: controlClasses, ...controlProps }) => (
        <div className="relative">
          <Search className="pointer-events-none absolute inset-y-0 left-3.5 my-auto size-[18px] text-secondary" />
          <input
            type="search"
            autoComplete="off"
            maxLength={MAX_SEARCH_LENGTH}
            placeholder={props.label}
            className={mergeClasses(controlClasses, 'pl-10')}
            onChange={(event) => onValueChange(event.target.value)}
            {...controlProps}
          />
        </div>
      )}
    />
  );
}
