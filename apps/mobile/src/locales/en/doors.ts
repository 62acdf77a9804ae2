export const doors = {
  states: {
    ready: 'Tap to open',
    opening: 'Opening…',
    opened: 'Opened',
    failed: 'Not opened',
    offline: 'Offline',
    unavailable: 'Unavailable',
  },
  liftStates: {
    ready: 'Tap to unlock',
    opening: 'Unlocking…',
    opened: 'Unlocked',
  },
  toast: {
    opened: '{{name}} opened',
    unlocked: '{{name}} unlocked',
    unreachable: 'Door unreachable, contact management',
    expired: 'Your connection was too slow, so the door stayed shut. Try again.',
    notAllowed: 'Your unit can no longer use this door. Contact management.',
    noReply: 'No reply. If the door is still shut, check your connection and try again.',
  },
  empty: {
    title: 'No doors yet',
    message: 'Ask management to add your unit to the doors you use.',
  },
} as const;
