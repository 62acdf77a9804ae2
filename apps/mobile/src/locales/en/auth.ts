export const auth = {
  welcome: {
    title: 'Your front gate,\nwherever you are',
    message: 'Open doors, see who is calling, invite guests and meet your neighbours.',
    scan: 'Scan estate QR',
    form: 'Sign up with form',
    registered: 'Already registered?',
  },
  scan: {
    instruction: 'Point your camera at the Serambi QR code in your lift lobby or welcome letter.',
    unknownCode: 'That is not an estate’s Serambi QR code. Try another, or use the form.',
    denied: {
      title: 'The camera is off for Serambi',
      message:
        'We use it here only to read your estate’s QR code. You can choose your estate in the form instead.',
    },
  },
  signIn: {
    title: 'Sign in',
    message: 'We will send you a six-digit code. There is no password to remember.',
    identifier: 'Mobile number or email',
    sendCode: 'Send code',
    revoked: 'This phone was signed out. Sign in again to continue.',
    deleted: 'Your account is closed. Your data will be deleted within 30 days.',
  },
  biometric: {
    title: 'Welcome back',
    message: 'Use your fingerprint or face to open Serambi.',
    action: 'Sign in with fingerprint',
    prompt: 'Sign in to Serambi',
    useCode: 'Use a code instead',
    failed_one: 'Not recognised. {{count}} try left.',
    failed_other: 'Not recognised. {{count}} tries left.',
    exhausted: 'Your fingerprint did not work. Sign in with a code instead.',
  },
  code: {
    title: 'Enter your code',
    sent: 'We sent a six-digit code to {{destination}}. It works for 10 minutes.',
    emailHint:
      'Nothing arrived? An email works only after you have confirmed it in Serambi. Try your mobile number instead.',
    label: 'Six-digit code',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    confirm: 'Confirm',
  },
  register: {
    title: 'Sign up',
    noAccount: 'This number has no account yet. Tell us where you live to sign up.',
    estate: 'Estate',
    chooseEstate: 'Choose your estate',
    searchEstates: 'Search estates',
    noEstates: {
      title: 'No estate found',
      message: 'Check the spelling, or ask your management office whether it uses Serambi.',
    },
    block: 'Block',
    unitNumber: 'Unit number',
    role: 'I am the',
    name: 'Full name',
    mobile: 'Mobile number',
    mobileHint: 'We will text you a code to confirm it',
    email: 'Email',
    submit: 'Send for approval',
    existingAccount: 'This number already has an account, so we signed you in',
    unitNumberHint: 'Floor and unit, like 05-12',
  },
  roles: {
    owner: 'Owner',
    tenant: 'Tenant',
  },
  privacy: {
    summary:
      'By continuing, you agree that your estate’s management may use these details to confirm that you live there and to run doors, calls, passes and notices. They are stored in Singapore and never sold.',
    accountSummary:
      'By continuing, you agree that your estate’s management may use your account’s details to run doors, calls, passes and notices. They are stored in Singapore and never sold.',
    readMore: 'How your data is used',
    collected: {
      title: 'What we collect',
      message:
        'Your name, mobile number, email and unit; your door openings, calls and passes; and what you share in Community. Never your NRIC.',
    },
    access: {
      title: 'Who sees it',
      message:
        'Management sees your details and access records. Your household sees your unit’s activity. Guards see expected visitors, but not your contact details.',
    },
    retention: {
      title: 'How long it is kept',
      message:
        'Call snapshots for 30 days, visitor details for 90 days after a pass ends, and access records for 12 months, all in Singapore.',
    },
    choices: {
      title: 'Your choices',
      message: 'You can download your data, or ask for it to be deleted, at any time.',
    },
    contact: 'Questions about your data',
  },
  pending: {
    pending: {
      title: 'Waiting for approval',
      message:
        'Management is checking your details. Doors, calls and passes open up here as soon as you are approved.',
      badge: 'Pending',
    },
    rejected: {
      title: 'Not approved',
      message:
        'Management could not approve these details. You can correct them and send them again.',
      badge: 'Rejected',
    },
    removed: {
      title: 'Your access has ended',
      message:
        'Management has removed you from this unit. If you have moved, or this is a mistake, you can register again.',
      badge: 'Ended',
    },
    reason: 'Reason from management',
    registerAgain: 'Register again',
    editDetails: 'Correct my details',
    sent: 'Sent to management',
  },
  errors: {
    registration_expired: 'That took a while, so we need to confirm your number again.',
  },
  fieldErrors: {
    invalid_mobile: 'Enter a mobile number, like 9123 4567. Start a foreign number with +',
    invalid_phone: 'Enter a phone number, like 6123 4567',
    invalid_email: 'Enter an email, like name@example.com',
    invalid_identifier: 'Enter a mobile number, like 9123 4567, or an email',
    invalid_code: 'That code is not right. Check it and try again',
    code_expired: 'That code no longer works. Send a new one',
    code_required: 'Enter the six digits',
    email_taken: 'Another account already uses this email',
    invalid_block: 'Choose your block',
    block_required: 'Choose your block',
    estateId_required: 'Choose your estate',
    unitNumber_required: 'Enter your floor and unit, like 05-12',
    name_required: 'Enter your full name',
    mobile_required: 'Enter your mobile number',
    email_required: 'Enter your email',
    role_required: 'Choose owner or tenant',
    invalid_unit_number: 'Enter your floor and unit, like 05-12',
    unknown_estate: 'This estate is not on Serambi',
    unknown_block: 'This estate has no such block',
    unknown_unit: 'This block has no such unit. Check the number',
  },
} as const;
