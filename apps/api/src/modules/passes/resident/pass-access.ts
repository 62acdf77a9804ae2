import type { AccessRule } from '../../../common/access/access-rule';

/** A suspended unit can still read and revoke its passes. */
export const READ_ACCESS: AccessRule = { actors: ['approvedResident'], feature: 'passes' };
export const GRANT_ACCESS: AccessRule = { actors: ['activeResident'], feature: 'passes' };
