export const account = {
  title: 'Account',
  version: 'Serambi {{version}}',
  profile: {
    title: 'Profile',
    changePhoto: 'Change photo',
    addPhoto: 'Add a photo',
    photo: 'Profile photo',
    takePhoto: 'Take a photo',
    choosePhoto: 'Choose from library',
    removePhoto: 'Remove photo',
    photoSaved: 'Photo updated',
    saved: 'Profile saved',
    signInDetails: 'How you sign in',
    mobileHint: 'To change your number, contact management',
  },
  email: {
    title: 'Email',
    confirm: 'Confirm your email',
    add: 'Add your email',
    confirmed: 'Email confirmed',
    message:
      'Once your email is confirmed, you can sign in with it as well as with your mobile number.',
    changeMessage:
      'This email is confirmed. To change it, enter the new one and we will send it a code.',
  },
  notLoaded: {
    household: 'Household not loaded yet',
    settings: 'Settings not loaded yet',
    devices: 'Devices not loaded yet',
  },
  unit: {
    title: 'My Unit',
    accessStatus: 'Access status',
    status: {
      active: 'Active',
      suspended: 'Suspended',
      pending: 'Pending',
    },
    you: 'You',
  },
  notifications: {
    title: 'Notifications',
    blocked: 'Notifications are off for Serambi, so you may miss visitors’ calls.',
    categories: {
      calls: 'Calls',
      notices: 'Notices',
      visitorsDeliveries: 'Visitors and deliveries',
      passUsed: 'Pass used',
      community: 'Community',
      account: 'Account',
    },
    descriptions: {
      calls: 'When off, calls ring only while the app is open',
      notices: 'When management posts a notice',
      visitorsDeliveries: 'When security logs one for your unit',
      passUsed: 'When your visitor arrives',
    },
  },
  security: {
    title: 'Security',
    biometric: 'Fingerprint login',
    biometricHint: 'Ask for your fingerprint or face when Serambi starts',
    biometricPrompt: 'Turn on fingerprint login',
    notEnrolled: 'Add a fingerprint or face in your phone’s settings first.',
    notRecognized: 'Not recognised, so fingerprint login is still off.',
  },
  devices: {
    current: 'This device',
    lastSeen: 'Last used: {{time}}',
    showMore: 'Show more devices',
    revoke: 'Sign out other devices',
    revokeTitle: 'Sign out other devices?',
    revokeMessage:
      'The app and its widgets stop working on every other device until you sign in there again.',
    revokeConfirm: 'Sign them out',
    revoked: 'Other devices signed out',
  },
  preferences: {
    title: 'Display',
    appearance: 'Appearance',
    language: 'Language',
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  data: {
    title: 'Your data',
    download: 'Download my data',
    delete: 'Request data deletion',
    deleteTitle: 'Delete your account and data?',
    deleteMessage:
      'Your account closes straight away: you can no longer open doors or take calls, your passes stop working and your Community posts are hidden. Your data is deleted within 30 days.',
    deleteAcknowledgement: 'I understand this cannot be undone',
    deleteConfirm: 'Delete my data',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    message:
      'It will stop ringing for visitors and opening doors. You will need a code to sign in again.',
  },
} as const;
