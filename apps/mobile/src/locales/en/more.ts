export const more = {
  title: 'More',
  account: 'Account',
  contacts: {
    title: 'Contacts',
    call: 'Call {{name}}',
    email: 'Email {{name}}',
    copied: 'No app on this phone can open {{address}}, so we copied it.',
  },
  comingSoon: 'Coming soon',
  facilities: {
    title: 'Facilities',
    message: 'Soon you will be able to book the pool, BBQ pits, courts and function rooms here.',
    meanwhile: 'For now, book with the management office.',
  },
  fees: {
    title: 'Fees',
    message:
      'Soon you will be able to pay estate fees by PayNow, straight to your estate’s account, with no transaction fee.',
    meanwhile: 'For now, keep paying the way you do today.',
  },
} as const;
