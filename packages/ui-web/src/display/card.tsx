import type { ReactElement, ReactNode } from 'react';
import { mergeClasses } from '../theme/merge-classes';

interface CardProps {
  title?: string;
  description?: ReactNode;
  actions?: ReactNode;
  className?: string;
  children?: ReactNode;
}

export function Card({
  title,
  description,
  actions,
  className,
  children,
}: CardProps): ReactElement {
  return (
    <section
      aria-label={title}
      className={mergeClasses(
        'flex min-w-0 flex-col gap-4 rounded-card border bg-surface p-5 shadow-card',
        className,
      )}
    >
      {title && (
        <div className="flex flex-wrap items-center justify-between gap-3">
          <div className="min-w-0 flex-[1_1_12rem]">
            <h2 className="text-heading">{title}</h2>
            {description && <p className="mt-0.5 text-caption text-secondary">{description}</p>}
          </div>
          {actions}
        </div>
      )}
      {children}
    </section>
  );
}
