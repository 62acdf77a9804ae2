export const en = {
  locale: 'en-SG',
  languageName: 'English',
  languageLabel: 'Language',
  title: 'Visitor pass',
  description: 'Open this link to see your visitor pass.',
  delivery: 'Delivery',
  qrLabel: 'QR code for this pass',
  shortCodeLabel: 'Or tell the guard',
  validLabel: 'Valid (Singapore time)',
  entriesLabel: 'Entries left',
  repeatsLabel: 'Repeats',
  everyDay: 'Every day',
  addressLabel: 'Going to',
  plateLabel: 'Vehicle',
  saveImage: 'Save image',
  addToCalendar: 'Add to calendar',
  privacyContactLabel: 'Data protection officer',
  formatEntries: (remaining: number, total: number): string => `${remaining} of ${total}`,
  formatUntil: (date: string): string => `Until ${date}`,
  formatEventTitle: (estateName: string): string => `Visit to ${estateName}`,
  formatPrivacy: (dayCount: number): string =>
    `The estate records your name, vehicle plate and entry times to manage access. Your name and plate are erased ${dayCount} days after this pass ends.`,
  openStates: {
    active: { label: 'Active', hint: 'Show this code to the reader or the guard' },
    scheduled: { label: 'Upcoming', hint: 'This code works from the time below' },
    visiting: { label: 'Arrived', hint: 'Use this code at the lobby and the lift too' },
    used_today: { label: 'Used today', hint: 'This code works again on your next visiting day' },
    on_hold: { label: 'On hold', hint: 'This pass isn’t working now. Contact your host.' },
  },
  endedStates: {
    expired: { label: 'This pass has expired', hint: 'Ask your host to send you a new one.' },
    revoked: {
      label: 'This pass was cancelled',
      hint: 'If you are still visiting, ask your host for a new one.',
    },
    used_up: {
      label: 'This pass has been used',
      hint: 'It has no entries left. Ask your host if you need to come in again.',
    },
    unknown: {
      label: 'This link isn’t valid',
      hint: 'It may be incomplete or may have been replaced. Ask your host for the latest link.',
    },
  },
};

export type VisitorTexts = typeof en;
