import { Button, mergeClasses } from '@serambi/ui-web';
import type { ComponentProps, ReactElement } from 'react';

/** A large button whose height follows the panel's. */
export function KeyButton({ className, ...props }: ComponentProps<typeof Button>): ReactElement {
  return (
    <Button
      isRepeatable
      variant="outline"
      className={mergeClasses(
        'h-[clamp(2.75rem,7.6cqh,5.5rem)] rounded-[20px] font-bold text-2xl [&>svg]:size-[1.75rem]',
        className,
      )}
      {...props}
    />
  );
}
