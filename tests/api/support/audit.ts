import { auditEntries } from '@serambi/api/common/audit/audit.tables';
import { eq } from 'drizzle-orm';

/** The descriptions of a staff member's audited actions, oldest first. */
export async function listAuditDescriptions(api, staff) {
  const rows = await api.db
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.staffId, staff.id))
    .orderBy(auditEntries.at, auditEntries.description);
  return rows.map((row) => row.description);
}
