import { PURPOSE_NOTICE_VERSION } from '@serambi/contracts/residents';

export const PROFILE = {
  id: '0b0f7f0e-5a53-4c0b-9d0c-6f1f3a1f0001',
  name: 'Tan Wei Ling',
  mobile: '+6591234567',
  email: 'wei.ling@example.com',
  isEmailConfirmed: true,
  photoUrl: null,
  role: 'owner',
  status: 'approved',
  rejectReason: null,
  purposeNoticeVersion: PURPOSE_NOTICE_VERSION,
  unit: { block: '12', number: '05-12', accessStatus: 'active', suspensionReason: null },
  estate: {
    id: '0b0f7f0e-5a53-4c0b-9d0c-6f1f3a1f0002',
    name: 'Tembusu Grove',
    address: '12 Tembusu Rise',
    enabledFeatures: ['intercom', 'access', 'passes', 'notices', 'community'],
    contacts: [
      {
        kind: 'management',
        name: 'Management office',
        note: null,
        phone: '+6561234567',
        email: null,
      },
    ],
  },
};
