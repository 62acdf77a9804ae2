import { DAY_MS } from '@serambi/contracts/common';
import {
  DELIVERY_PASS_DURATION_MS,
  getPassStatus,
  type PassFields,
  type PassListItem,
  type PassWindow,
  parseEstateTime,
  type ScheduleRule,
  toEstateDate,
  WEEKDAYS,
} from '@serambi/contracts/passes';
import type { TFunction } from 'i18next';
import type { TimeFormatter } from '../../common/time/time-formatter';

const REFERENCE_SUNDAY = '2023-01-01';

export class PassFormatter {
  constructor(
    private readonly t: TFunction<['passes', 'common']>,
    private readonly time: TimeFormatter,
  ) {}

  formatName({ visitorName, kind }: Pick<PassFields, 'visitorName' | 'kind'>): string {
    return visitorName || this.t(`kinds.${kind}`);
  }

  formatWeekday(weekday: number, pattern: 'EEE' | 'EEEE' = 'EEE'): string {
    return this.time.formatPattern(parseEstateTime(REFERENCE_SUNDAY) + weekday * DAY_MS, pattern);
  }

  /** `Sat 9 Jan, 6:30 pm` */
  formatCalendarTime(instant: string): string {
    const day = this.time.formatCalendarDay(instant);
    return this.t('common:time.dayAndTime', { day, time: this.time.formatTime(instant) });
  }

  /** `isAbsolute` avoids "Today", for text that is read later. */
  formatWindow({ startsAt, endsAt }: PassWindow, isAbsolute = false): string {
    const isSameDay = toEstateDate(Date.parse(startsAt)) === toEstateDate(Date.parse(endsAt));
    if (!isSameDay && !isAbsolute) {
      return `${this.time.formatDateTime(startsAt)} – ${this.time.formatDateTime(endsAt)}`;
    }
    return this.t('time.range', {
      start: isAbsolute ? this.formatCalendarTime(startsAt) : this.time.formatDateTime(startsAt),
      end: isSameDay ? this.time.formatTime(endsAt) : this.formatCalendarTime(endsAt),
    });
  }

  /** `Every Thursday, 6:00 pm to 8:00 pm` */
  formatSchedule({ weekdays, startTime, endTime }: ScheduleRule): string {
    const time = this.t(endTime < startTime ? 'time.overnightRange' : 'time.range', {
      start: this.time.formatTime(parseEstateTime(REFERENCE_SUNDAY, startTime)),
      end: this.time.formatTime(parseEstateTime(REFERENCE_SUNDAY, endTime)),
    });
    return this.t('common:time.dayAndTime', { day: this.formatWeekdays(weekdays), time });
  }

  /** The whole period of a pass or a series, with calendar dates. */
  formatValidity(pass: PassFields): string {
    if (!pass.schedule) return this.formatWindow(pass, true);
    return this.t('time.series', {
      schedule: this.formatSchedule(pass.schedule),
      firstDay: this.time.formatCalendarDay(parseEstateTime(pass.schedule.firstDate)),
      lastDay: this.time.formatCalendarDay(parseEstateTime(pass.schedule.lastDate)),
    });
  }

  /** The line under the name in a list. */
  formatSummary(item: PassListItem, now: Date): string {
    if (item.schedule) return this.formatSchedule(item.schedule);
    if (getPassStatus(item, now) !== 'active') return this.formatWindow(item);
    const endMs = Date.parse(item.endsAt);
    const remainingMs = endMs - now.getTime();
    if (remainingMs <= DELIVERY_PASS_DURATION_MS) {
      return this.t('time.endsIn', { duration: this.time.formatDuration(remainingMs) });
    }
    const isToday = toEstateDate(endMs) === toEstateDate(now);
    const time = isToday ? this.time.formatTime(endMs) : this.formatCalendarTime(item.endsAt);
    return this.t('time.until', { time });
  }

  private formatWeekdays(weekdays: number[]): string {
    const days = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
    if (days.length === WEEKDAYS.length) return this.t('time.everyDay');
    if (days.join() === '1,2,3,4,5') return this.t('time.weekdays');
    const names = days.map((day) => this.formatWeekday(day, days.length === 1 ? 'EEEE' : 'EEE'));
    return this.t('time.every', { days: names.join(this.t('listSeparator')) });
  }
}
