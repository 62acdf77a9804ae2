import type { Language } from '@serambi/contracts/common';
import { HOUR_MS, MINUTE_MS, toEstateTime } from '@serambi/contracts/common';
import type { Locale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ms } from 'date-fns/locale/ms';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { TFunction } from 'i18next';

type Instant = Date | string | number;

const formats: Record<Language, { locale: Locale; time: string; day: string; date: string }> = {
  en: { locale: enGB, time: 'h:mm aaa', day: 'EEE d MMM', date: 'd MMM yyyy' },
  zh: { locale: zhCN, time: 'ah:mm', day: 'M月d日 EEE', date: 'yyyy年M月d日' },
  ms: { locale: ms, time: 'h:mm aaa', day: 'EEE d MMM', date: 'd MMM yyyy' },
};

/** Formats instants in Singapore time. The examples are in English. */
export interface TimeFormatter {
  /** `6:30 pm` */
  formatTime(instant: Instant): string;
  /** `9 Jan 2027` */
  formatDate(instant: Instant): string;
  /** `Sat 9 Jan`, or `9 Jan 2026` in another year. For text that is read later. */
  formatCalendarDay(instant: Instant): string;
  /** `Today`, `Tomorrow`, `Yesterday`, or the calendar day. */
  formatDay(instant: Instant): string;
  /** `Today, 6:30 pm` */
  formatDateTime(instant: Instant): string;
  /** `Just now`, `25 min ago`, `2 h ago`, or the day. */
  formatElapsed(instant: Instant): string;
  /** `24 min`, `4 h`, `1 h 30 min` */
  formatDuration(durationMs: number): string;
  /** Applies a date-fns pattern. */
  formatPattern(instant: Instant, pattern: string): string;
  /** `Singapore time` when the phone is in another zone, otherwise null. */
  timeZoneLabel: string | null;
}

export function createTimeFormatter(
  language: Language,
  t: TFunction,
  getNow: () => number,
): TimeFormatter {
  const { locale, ...patterns } = formats[language];
  const formatPattern = (instant: Instant, pattern: string): string =>
    format(toEstateTime(instant), pattern, { locale });
  const formatTime = (instant: Instant): string => formatPattern(instant, patterns.time);

  function formatCalendarDay(instant: Instant): string {
    const isCurrentYear =
      toEstateTime(instant).getFullYear() === toEstateTime(getNow()).getFullYear();
    return formatPattern(instant, isCurrentYear ? patterns.day : patterns.date);
  }

  function formatDay(instant: Instant): string {
    const dayOffset = differenceInCalendarDays(toEstateTime(instant), toEstateTime(getNow()));
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === 1) return t('time.tomorrow');
    if (dayOffset === -1) return t('time.yesterday');
    return formatCalendarDay(instant);
  }

  function formatElapsed(instant: Instant): string {
    const elapsedMs = getNow() - new Date(instant).getTime();
    if (elapsedMs < MINUTE_MS) return t('time.justNow');
    if (elapsedMs < HOUR_MS)
      return t('time.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
    if (elapsedMs < 24 * HOUR_MS)
      return t('time.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
    return formatDay(instant);
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('time.minutes', { minutes });
    return minutes === 0
      ? t('time.hours', { hours })
      : t('time.hoursAndMinutes', { hours, minutes });
  }

  const isInEstateZone =
    new Date(getNow()).getTimezoneOffset() === toEstateTime(getNow()).getTimezoneOffset();
  return {
    formatTime,
    formatDate: (instant) => formatPattern(instant, patterns.date),
    formatCalendarDay,
    formatDay,
    formatDateTime: (instant) =>
      t('time.dayAndTime', { day: formatDay(instant), time: formatTime(instant) }),
    formatElapsed,
    formatDuration,
    formatPattern,
    timeZoneLabel: isInEstateZone ? null : t('time.singaporeTime'),
  };
}
