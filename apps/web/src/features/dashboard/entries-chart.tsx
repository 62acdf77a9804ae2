import type { DailyCounts } from '@serambi/contracts/dashboard';
import { Card, EmptyState } from '@serambi/ui-web';
import { format, parseISO } from 'date-fns';
import { ChartColumn } from 'lucide-react';
import type { ReactElement } from 'react';

const AXIS_FRACTIONS = [1, 0.75, 0.5, 0.25, 0];

const SERIES = [
  { key: 'residentCount', label: 'Residents', className: 'bg-inverse-surface dark:bg-info' },
  { key: 'visitorCount', label: 'Visitors', className: 'bg-accent' },
] as const;

/** Rounds `count` up so that each quarter of the axis is a round number. */
function getAxisMaximum(count: number): number {
  const step = Math.ceil(count / 4);
  const magnitude = 10 ** Math.floor(Math.log10(step));
  return Math.ceil(step / magnitude) * magnitude * 4;
}

function DayColumn({ day, maximum }: { day: DailyCounts; maximum: number }): ReactElement {
  const date = parseISO(day.date);
  const counts = SERIES.map(({ key, label }) => `${label} ${day[key]}`);
  const description = `${format(date, 'EEE d MMM')}: ${counts.join(', ')}`;
  return (
    <div
      role="img"
      aria-label={description}
      title={description}
      className="relative flex min-w-0 flex-1 justify-center"
    >
      <div className="flex w-3/5 max-w-9 flex-col-reverse gap-0.5">
        {SERIES.filter(({ key }) => day[key] > 0).map(({ key, className }) => (
          <div
            key={key}
            className={`last:rounded-t-md ${className}`}
            style={{ height: `${(day[key] / maximum) * 100}%` }}
          />
        ))}
      </div>
      <div className="absolute top-full mt-2 whitespace-nowrap text-center text-[11px] leading-4 text-secondary sm:text-xs">
        <div className="font-semibold text-primary">{format(date, 'd')}</div>
        <div className="max-sm:hidden">{format(date, 'EEE')}</div>
      </div>
    </div>
  );
}

function Plot({ days, maximum }: { days: DailyCounts[]; maximum: number }): ReactElement {
  return (
    <div className="relative mb-6 mt-3 h-56 sm:mb-[2.5rem]">
      <div aria-hidden className="absolute inset-0 flex flex-col justify-between">
        {AXIS_FRACTIONS.map((fraction) => (
          <div
            key={fraction}
            className="flex h-0 items-center whitespace-nowrap text-xs text-secondary"
          >
            <span className="w-9">{maximum * fraction}</span>
            <span className="flex-1 border-t" />
          </div>
        ))}
      </div>
      <div className="ml-[2.25rem] flex h-full">
        {days.map((day) => (
          <DayColumn key={day.date} day={day} maximum={maximum} />
        ))}
      </div>
    </div>
  );
}

export function EntriesChart({ days }: { days: DailyCounts[] }): ReactElement {
  const peakCount = Math.max(...days.map((day) => day.residentCount + day.visitorCount));
  const legend = SERIES.map(({ label, className }) => (
    <span key={label} className="flex items-center gap-1.5 text-caption">
      <span className={`size-2.5 rounded-full ${className}`} />
      {label}
    </span>
  ));
  return (
    <Card
      title="Entries by day"
      description={`The last ${days.length} days`}
      actions={peakCount > 0 && <div className="flex gap-4">{legend}</div>}
    >
      {peakCount > 0 ? (
        <Plot days={days} maximum={getAxisMaximum(peakCount)} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          tone="neutral"
          title="No entries yet"
          message="The chart fills in as residents open doors and visitors arrive."
        />
      )}
    </Card>
  );
}
