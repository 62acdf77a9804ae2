import { mapConstraintErrors } from '@serambi/api/common/database/constraint-errors';
import { createFieldError, ProblemError } from '@serambi/api/common/errors/problem-error';
import { idSchema } from '@serambi/contracts/common';
import { residentRoleSchema, residentStatusSchema } from '@serambi/contracts/residents';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { createResident, signInResident } from '../../fixtures/accounts';
import type { DevContext } from '../dev-context';
import { parseIdParam, parseRequest } from './parse-request';

const residentBodySchema = z.object({
  estateId: idSchema,
  unitId: idSchema,
  name: z.string(),
  role: residentRoleSchema.default('owner'),
  status: residentStatusSchema.default('approved'),
  rejectReason: z.string().optional(),
});
const deviceBodySchema = z.object({ name: z.string().optional() });

export function registerResidentRoutes(server: FastifyInstance, context: DevContext): void {
  server.post('/dev/residents', (request) => {
    const values = parseRequest(request, 'body', residentBodySchema);
    const isApproved = values.status === 'approved';
    return createResident(context, { ...values, ...(!isApproved && { unitJoinedAt: null }) }).catch(
      mapConstraintErrors({ residents_unit_fk: createFieldError('unitId', 'invalid') }),
    );
  });

  server.post('/dev/residents/:id/devices', (request) => {
    const { name } = parseRequest(request, 'body', deviceBodySchema);
    return signInResident(context, parseIdParam(request), name).catch(
      mapConstraintErrors({
        devices_resident_id_residents_id_fk: new ProblemError('not_found', 'Resident not found'),
      }),
    );
  });
}
