import { guardLogs } from '../../guard-logs/guard-logs.tables';
import type { ActivitySource } from '../activity-source';

export const guardLogSource: ActivitySource<'guard_log'> = {
  type: 'guard_log',
  table: guardLogs,
  timeColumn: guardLogs.at,
  fields: { logType: guardLogs.type, note: guardLogs.note },
};
