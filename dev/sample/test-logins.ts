/** The sample estate's accounts that sign in with one click, by login key. */
export const RESIDENT_LOGINS = {
  owner: { name: 'Tan Wei Ling', description: 'Owner, Blk 12 #05-12' },
  tenant: { name: 'Marcus Lim', description: 'Tenant, same unit' },
  neighbor: { name: 'Priya Nair', description: 'Neighbour in Blk 14' },
  pending: { name: 'Aaron Koh', description: 'Waiting for approval' },
  rejected: { name: 'Melissa Pang', description: 'Registration rejected' },
  suspended: { name: 'Derek Chia', description: 'Unit suspended' },
};

export const STAFF_LOGINS = {
  manager: { name: 'Grace Koh', description: 'Manager console' },
  guard: { name: 'Suresh Pillai', description: 'Guardhouse' },
};
