import { CONSOLE_COOKIE_NAME } from '@serambi/api/common/access/authenticator';
import { ProblemError } from '@serambi/api/common/errors/problem-error';
import { SessionsService } from '@serambi/api/modules/auth/sessions.service';
import { residents } from '@serambi/api/modules/residents/residents.tables';
import { staffAccounts } from '@serambi/api/modules/staff/staff.tables';
import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { signInResident } from '../../fixtures/accounts';
import { getSampleResidentId, SAMPLE_ESTATE_ID } from '../../sample/estate';
import { RESIDENT_LOGINS, STAFF_LOGINS } from '../../sample/test-logins';
import type { DevContext } from '../dev-context';

function createMissingAccountError(name: string): ProblemError {
  return new ProblemError('not_found', `Sample account ${name} is not in this database`);
}

/** One-click sign-in to the sample estate's accounts. */
export function registerLoginRoutes(server: FastifyInstance, context: DevContext): void {
  const { db, application } = context;

  for (const [key, { name }] of Object.entries(RESIDENT_LOGINS)) {
    server.post(`/dev/logins/${key}`, async () => {
      const id = getSampleResidentId(name);
      if (!(await db.$count(residents, eq(residents.id, id))))
        throw createMissingAccountError(name);
      return { id, name, ...(await signInResident(context, id, 'Browser preview')) };
    });
  }

  for (const [key, { name }] of Object.entries(STAFF_LOGINS)) {
    server.post(`/dev/logins/${key}`, async (_request, reply) => {
      const [account] = await db
        .select({ id: staffAccounts.id })
        .from(staffAccounts)
        .where(and(eq(staffAccounts.estateId, SAMPLE_ESTATE_ID), eq(staffAccounts.name, name)));
      if (!account) throw createMissingAccountError(name);
      const { sessionToken } = await application
        .get(SessionsService)
        .createStaffSession(db, account.id);
      reply.header(
        'set-cookie',
        `${CONSOLE_COOKIE_NAME}=${sessionToken}; Path=/; HttpOnly; SameSite=Strict`,
      );
      return { id: account.id, name, sessionToken };
    });
  }
}
