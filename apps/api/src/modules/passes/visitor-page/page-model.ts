import { ESTATE_TIME_ZONE } from '@serambi/contracts/common';
import {
  formatShortCode,
  hasPassEnded,
  type PassSchedule,
  parseEstateTime,
  toEstateDate,
  VISITOR_RETENTION_DAYS,
  WEEKDAYS,
} from '@serambi/contracts/passes';
import type { LinkedPass } from './linked-pass';
import { TEXTS_BY_LANGUAGE, type VisitorTexts } from './locales';
import { renderQrImage } from './qr-image';

const DATE_FORMAT = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;
/** 1 January 2023 was a Sunday, which is weekday 0. */
const getWeekdayDate = (weekday: number): number => Date.UTC(2023, 0, 1 + weekday);

interface Detail {
  label: string;
  value: string;
  note?: string;
}

export interface VisitorPageModel {
  texts: VisitorTexts;
  languages: typeof TEXTS_BY_LANGUAGE;
  label: string;
  hint: string;
  state?: keyof VisitorTexts['openStates'];
  ticket?: Record<
    'estateName' | 'visitorName' | 'qrImageUrl' | 'shortCode' | 'calendarPath',
    string
  > & { detailRows: Detail[][] };
  privacyText?: string;
  privacyContact?: { href: string; text: string };
}

function formatInstant(
  instant: string | number,
  { locale }: VisitorTexts,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Date(instant).toLocaleString(locale, { ...options, timeZone: ESTATE_TIME_ZONE });
}

function describeWindow({ startsAt, endsAt }: LinkedPass, texts: VisitorTexts): Detail {
  const formatRange = (options: Intl.DateTimeFormatOptions, separator: string): string =>
    [startsAt, endsAt]
      .map((instant) => formatInstant(instant, texts, options).replace(/(?<=\d)\s/g, '\u00a0'))
      .join(separator);
  const label = texts.validLabel;
  return toEstateDate(Date.parse(startsAt)) === toEstateDate(Date.parse(endsAt) - 1)
    ? {
        label,
        value: formatRange(TIME_FORMAT, ' – '),
        note: formatInstant(startsAt, texts, { dateStyle: 'full' }),
      }
    : { label, value: formatRange({ ...DATE_FORMAT, ...TIME_FORMAT }, ' –\n') };
}

function describeSchedule({ weekdays, lastDate }: PassSchedule, texts: VisitorTexts): Detail {
  const dayNames = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map((weekday) =>
    formatInstant(getWeekdayDate(weekday), texts, { weekday: 'short' }),
  );
  return {
    label: texts.repeatsLabel,
    value:
      dayNames.length === WEEKDAYS.length
        ? texts.everyDay
        : new Intl.ListFormat(texts.locale, { style: 'narrow' }).format(dayNames),
    note: texts.formatUntil(formatInstant(parseEstateTime(lastDate), texts, { dateStyle: 'long' })),
  };
}

function listDetailRows(pass: LinkedPass, texts: VisitorTexts): Detail[][] {
  const entries = texts.formatEntries(pass.maxEntries - pass.usedEntries, pass.maxEntries);
  const address = { label: texts.addressLabel, value: pass.unitLabel, note: pass.estate.address };
  return [
    [describeWindow(pass, texts), { label: texts.entriesLabel, value: entries }],
    ...(pass.schedule ? [[describeSchedule(pass.schedule, texts)]] : []),
    pass.plate ? [address, { label: texts.plateLabel, value: pass.plate }] : [address],
  ];
}

function getOpenState(pass: LinkedPass, now: Date): keyof VisitorTexts['openStates'] {
  if (pass.isOnHold) return 'on_hold';
  if (pass.status === 'active' || pass.status === 'scheduled') return pass.status;
  return pass.visitEndsAt && now < new Date(pass.visitEndsAt) ? 'visiting' : 'used_today';
}

function getPrivacyContact({ estate }: LinkedPass): VisitorPageModel['privacyContact'] {
  const contact = estate.contacts.find(({ kind }) => kind === 'data_protection');
  if (contact?.email) return { href: `mailto:${contact.email}`, text: contact.email };
  return contact?.phone ? { href: `tel:${contact.phone}`, text: contact.phone } : undefined;
}

/** An ended pass gets no ticket, so its page has no QR and no personal details. */
export async function buildPageModel(
  pass: LinkedPass | null,
  texts: VisitorTexts,
  now: Date,
): Promise<VisitorPageModel> {
  const page = { texts, languages: TEXTS_BY_LANGUAGE };
  if (!pass) return { ...page, ...texts.endedStates.unknown };
  const privacy = {
    privacyText: texts.formatPrivacy(VISITOR_RETENTION_DAYS),
    privacyContact: getPrivacyContact(pass),
  };
  if (hasPassEnded(pass, now)) {
    const reason = pass.status === 'revoked' || pass.status === 'used_up' ? pass.status : 'expired';
    return { ...page, ...privacy, ...texts.endedStates[reason] };
  }
  const state = getOpenState(pass, now);
  const ticket = {
    estateName: pass.estate.name,
    visitorName: pass.visitorName ?? texts.delivery,
    qrImageUrl: await renderQrImage(pass.code),
    shortCode: formatShortCode(pass.shortCode),
    calendarPath: `${new URL(pass.url).pathname}/visit.ics?lang=${new Intl.Locale(texts.locale).language}`,
    detailRows: listDetailRows(pass, texts),
  };
  return { ...page, ...privacy, ...texts.openStates[state], state, ticket };
}
