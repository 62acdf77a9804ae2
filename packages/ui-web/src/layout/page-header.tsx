import type { ReactElement, ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  overline?: string;
  description?: string;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  overline,
  description,
  actions,
}: PageHeaderProps): ReactElement {
  return (
    <div className="flex flex-wrap items-end justify-between gap-4 print:hidden">
      <div className="min-w-0 flex-[1_1_20rem]">
        {overline && (
          <p className="mb-1 text-overline uppercase tracking-wider text-accent">{overline}</p>
        )}
        <h1 className="text-title tracking-tight">{title}</h1>
        {description && <p className="mt-1 max-w-3xl text-pretty text-secondary">{description}</p>}
      </div>
      {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
    </div>
  );
}
