import { listOccurrences } from '@serambi/contracts/passes';
import { brand } from '@serambi/design-tokens';
import { createEvents } from 'ics';
import type { LinkedPass } from './linked-pass';
import type { VisitorTexts } from './locales';

/** Returns an iCalendar file with the pass's window, or each remaining date of its series. */
export function renderCalendar(pass: LinkedPass, texts: VisitorTexts, now: Date): string {
  const windows = pass.schedule
    ? listOccurrences(pass.schedule, now).filter((occurrence) => !occurrence.isSkipped)
    : [pass];
  const { error, value } = createEvents(
    windows.map((window) => ({
      uid: 'date' in window ? `${pass.id}-${window.date}` : pass.id,
      title: texts.formatEventTitle(pass.estate.name),
      start: Date.parse(window.startsAt),
      end: Date.parse(window.endsAt),
      startInputType: 'utc',
      endInputType: 'utc',
      location: `${pass.unitLabel}, ${pass.estate.address}`,
      description: pass.url,
    })),
    { productId: brand.name },
  );
  if (!value) throw new Error('Calendar serialization failed', { cause: error });
  return value;
}
