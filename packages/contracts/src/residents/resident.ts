import { z } from 'zod';

export const residentRoleSchema = z.enum(['owner', 'tenant']);
export type ResidentRole = z.infer<typeof residentRoleSchema>;

export const residentStatusSchema = z.enum(['pending', 'approved', 'rejected', 'removed']);
export type ResidentStatus = z.infer<typeof residentStatusSchema>;
