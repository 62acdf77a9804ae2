export const widgets = {
  title: 'Door widget',
  summary: 'Open doors from your home screen',
  preview: 'Widget preview: {{content}}',
  saved: 'Widget saved',
  doors: {
    title: 'Choose up to {{limit}} doors',
    count: '{{chosenCount}} of {{limit}}',
  },
  instructions: {
    title: 'Add it to your home screen',
    hold: { title: 'Touch and hold', message: 'Use an empty spot on your home screen.' },
    ios: { title: 'Tap Edit, then Add Widget', message: 'Search for Serambi and pick a size.' },
    android: { title: 'Tap Widgets', message: 'Find Serambi and drag it into place.' },
    pin: 'Add it for me',
    pinUnsupported: 'Your phone cannot add it from here. Follow the steps instead.',
    security:
      'Anyone who can unlock this phone can open these doors. Signing out clears the widget.',
  },
  failures: {
    unreachable: 'Unreachable',
    noConnection: 'No connection',
    notAllowed: 'Not allowed',
    failed: 'Try again',
  },
  prompts: {
    signedOut: { title: 'Sign in again', message: 'Tap to open Serambi' },
    noDoors: { title: 'Choose your doors', message: 'Tap to set up' },
  },
  fieldErrors: {
    door_not_granted: 'Your unit can no longer use one of these doors. Check them and save again.',
  },
} as const;
