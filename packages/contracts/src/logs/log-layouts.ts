import type { CallOutcome } from '../calls';
import { ACCESS_METHOD_LABELS, ACCESS_REASON_LABELS, ACCESS_RESULT_LABELS } from './access-labels';
import type { LogEntry, LogField, LogName } from './log';

export interface LogColumn {
  field: LogField;
  header: string;
  /** The text for each of the field's codes. */
  labels?: Record<string, string>;
}

const CALL_OUTCOME_LABELS: Record<Exclude<CallOutcome, 'ringing'>, string> = {
  door_opened: 'Let in',
  answered: 'Answered',
  declined: 'Declined',
  missed: 'Missed',
};

/** The columns that follow the time, in the console's table and in the exported file. */
export const LOG_LAYOUTS: Record<LogName, { title: string; columns: LogColumn[] }> = {
  access: {
    title: 'Door log',
    columns: [
      { field: 'person', header: 'Who' },
      { field: 'unit', header: 'Unit' },
      { field: 'door', header: 'Door' },
      { field: 'type', header: 'Method', labels: ACCESS_METHOD_LABELS },
      { field: 'result', header: 'Result', labels: ACCESS_RESULT_LABELS },
      { field: 'detail', header: 'Reason', labels: ACCESS_REASON_LABELS },
    ],
  },
  calls: {
    title: 'Call log',
    columns: [
      { field: 'unit', header: 'Unit' },
      { field: 'door', header: 'Door' },
      { field: 'result', header: 'Outcome', labels: CALL_OUTCOME_LABELS },
      { field: 'person', header: 'Answered by' },
      { field: 'detail', header: 'Note', labels: { busy: 'Unit was on another call' } },
    ],
  },
  guard: {
    title: 'Guard log',
    columns: [
      { field: 'type', header: 'Type', labels: { visitor: 'Visitor', delivery: 'Delivery' } },
      { field: 'unit', header: 'Unit' },
      { field: 'detail', header: 'Note' },
      { field: 'staff', header: 'Guard' },
    ],
  },
  audit: {
    title: 'Audit log',
    columns: [
      { field: 'staff', header: 'Staff' },
      { field: 'detail', header: 'Action' },
      { field: 'person', header: 'Resident' },
    ],
  },
};

export function formatLogCell(entry: Pick<LogEntry, LogField>, column: LogColumn): string {
  const value = entry[column.field] ?? '';
  return column.labels?.[value] ?? value;
}
