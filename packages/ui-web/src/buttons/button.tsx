import { cva, type VariantProps } from 'class-variance-authority';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import { Slot } from 'radix-ui';
import type { ComponentProps, MouseEvent, ReactElement } from 'react';
import { mergeClasses } from '../theme/merge-classes';

const getButtonClasses = cva(
  'inline-flex shrink-0 select-none items-center justify-center gap-2 whitespace-nowrap rounded-control border border-transparent py-1 text-center transition-transform active:scale-[0.97] disabled:pointer-events-none disabled:opacity-50 aria-disabled:cursor-progress max-sm:max-w-full max-sm:whitespace-normal',
  {
    variants: {
      variant: {
        primary: 'bg-accent text-on-accent hover:brightness-95',
        secondary: 'bg-accent-surface text-accent hover:border-accent',
        outline:
          'border-border bg-surface text-primary shadow-card hover:border-input-border dark:bg-surface-muted',
        destructive: 'border-accent bg-surface text-accent hover:bg-accent-surface',
        ghost: 'text-secondary hover:bg-surface-muted hover:text-primary',
      },
      size: {
        small: 'min-h-11 min-w-11 px-3 text-label md:min-h-9 md:min-w-9 [&>svg]:size-4',
        medium: 'min-h-11 min-w-11 px-4 text-label [&>svg]:size-[18px]',
        large: 'min-h-14 min-w-14 px-6 text-heading [&>svg]:size-6',
      },
    },
    defaultVariants: { variant: 'primary', size: 'medium' },
  },
);

export interface ButtonProps
  extends ComponentProps<'button'>,
    VariantProps<typeof getButtonClasses> {
  icon?: LucideIcon;
  /** Shows a spinner and ignores clicks. Unlike `disabled`, it keeps the keyboard focus. */
  isLoading?: boolean;
  /** Counts each click of a double click, as a keypad must. Otherwise only the first counts. */
  isRepeatable?: boolean;
  /** Styles the single child, such as a link, instead of rendering a button. */
  asChild?: boolean;
}

export function Button({
  variant,
  size,
  icon: Icon,
  isLoading = false,
  isRepeatable = false,
  asChild = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactElement {
  const Element = asChild ? Slot.Root : 'button';
  function handleClick(event: MouseEvent<HTMLButtonElement>): void {
    // A second click would repeat the request, or land on a button that has moved under the pointer.
    if (isLoading || (event.detail > 1 && !isRepeatable)) event.preventDefault();
    else onClick?.(event);
  }
  return (
    <Element
      type={asChild ? undefined : 'button'}
      aria-disabled={isLoading || undefined}
      className={mergeClasses(getButtonClasses({ variant, size }), className)}
      onClick={handleClick}
      {...props}
    >
      {isLoading ? <LoaderCircle className="animate-spin" /> : Icon && <Icon />}
      <Slot.Slottable>{children}</Slot.Slottable>
    </Element>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'children' | 'asChild'> {
  icon: LucideIcon;
  label: string;
}

export function IconButton({ label, className, ...props }: IconButtonProps): ReactElement {
  return (
    <Button
      variant="ghost"
      aria-label={label}
      title={label}
      className={mergeClasses('px-0', className)}
      {...props}
    />
  );
}
