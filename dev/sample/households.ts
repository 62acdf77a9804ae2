import type { ResidentRole } from '@serambi/contracts/residents';

type Household = [block: string, unitNumber: string, role: ResidentRole, ...names: string[]];

/** The approved residents. A unit with an owner and a tenant has a row for each. */
export const HOUSEHOLDS = [
  ['12', '05-12', 'owner', 'Tan Wei Ling', 'Daniel Tan'],
  ['12', '05-12', 'tenant', 'Marcus Lim'],
  ['14', '08-03', 'owner', 'Priya Nair', 'Arjun Nair'],
  ['12', '11-07', 'owner', 'Farid Rahman', 'Nur Aisyah Ismail'],
  ['16', '03-01', 'owner', 'Ong Jia Hui'],
  ['12', '02-04', 'owner', 'Lee Kok Wah', 'Lily Chan'],
  ['12', '03-09', 'tenant', 'Hiroshi Sato', 'Yumi Sato'],
  ['12', '06-01', 'owner', 'Kavitha Subramaniam'],
  ['12', '07-10', 'owner', 'Jonathan Goh', 'Rachel Teo'],
  ['12', '09-05', 'tenant', 'Nguyen Thu Ha'],
  ['12', '10-02', 'owner', 'Siti Zubaidah Osman'],
  ['12', '12-08', 'owner', 'Bernard de Souza', 'Anne de Souza'],
  ['12', '08-06', 'owner', 'Chua Boon Keng'],
  ['14', '02-11', 'owner', 'Muhammad Hafiz Salleh', 'Nadia Yusof'],
  ['14', '03-06', 'owner', 'Wong Mei Fong'],
  ['14', '04-02', 'tenant', 'Emily Clarke', 'James Clarke'],
  ['14', '05-09', 'owner', 'Harpreet Kaur', 'Gurdeep Singh'],
  ['14', '07-12', 'owner', 'Kenneth Yeo'],
  ['14', '09-01', 'owner', 'Sim Hui Min', 'Alvin Ho'],
  ['14', '10-07', 'tenant', 'Maria Santos'],
  ['14', '11-04', 'owner', 'Rajesh Kumar', 'Deepa Menon'],
  ['14', '12-10', 'owner', 'Vanessa Pereira'],
  ['16', '02-08', 'owner', 'Ng Siew Lan'],
  ['16', '04-05', 'owner', 'Zulkifli Ahmad', 'Rosnah Hamid'],
  ['16', '05-03', 'tenant', 'Zhang Yifan'],
  ['16', '06-11', 'owner', 'Desmond Low', 'Cheryl Foo'],
  ['16', '08-09', 'owner', 'Lakshmi Raman'],
  ['16', '10-06', 'owner', 'Benjamin Seah', 'Joanne Quek'],
  ['16', '12-02', 'tenant', 'Kim Min-jun'],
  ['16', '07-04', 'tenant', 'Derek Chia'],
] as const satisfies Household[];

export type ResidentName = (typeof HOUSEHOLDS)[number] extends infer Row
  ? Row extends [string, string, string, ...(infer Name)[]]
    ? Name
    : never
  : never;

export const SUSPENDED_UNIT = {
  block: '16',
  number: '07-04',
  reason: 'The tenancy agreement on file has expired.',
};

export const APPLICANTS = [
  { name: 'Aaron Koh', block: '14', number: '06-08', role: 'owner', hoursAgo: 3 },
  { name: 'Shalini Devi', block: '16', number: '09-12', role: 'tenant', hoursAgo: 20 },
  { name: 'Irfan Rahman', block: '12', number: '11-07', role: 'tenant', hoursAgo: 46 },
  {
    name: 'Melissa Pang',
    block: '12',
    number: '04-03',
    role: 'tenant',
    hoursAgo: 96,
    rejectReason: 'We have no tenancy agreement for this unit. Please bring a copy to the office.',
  },
] as const;
