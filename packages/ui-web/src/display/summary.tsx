import type { ReactElement, ReactNode } from 'react';

interface SummaryProps {
  title: ReactNode;
  detail?: ReactNode;
  /** An `Avatar` or an `IconCircle`. */
  leading?: ReactNode;
}

/** A name over a line of detail, as in a table's first column or a list's row. */
export function Summary({ title, detail, leading }: SummaryProps): ReactElement {
  return (
    <div className="flex min-w-0 items-center gap-3">
      {leading}
      <div className="min-w-0">
        <div className="font-bold">{title}</div>
        {detail && <div className="text-caption text-secondary">{detail}</div>}
      </div>
    </div>
  );
}

/** Labelled values. An entry with no value is left out. */
export function DetailList({ details }: { details: Record<string, ReactNode> }): ReactElement {
  return (
    <dl className="divide-y">
      {Object.entries(details)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <div key={label} className="flex items-baseline justify-between gap-6 py-2.5">
            <dt className="shrink-0 text-caption text-secondary">{label}</dt>
            <dd className="min-w-0 text-right font-semibold">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
