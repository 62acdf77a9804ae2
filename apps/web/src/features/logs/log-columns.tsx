import {
  formatLogCell,
  LOG_LAYOUTS,
  type LogColumn,
  type LogEntry,
  type LogField,
  type LogName,
} from '@serambi/contracts/logs';
import { Badge, type TableColumn, type Tone } from '@serambi/ui-web';
import type { ReactNode } from 'react';
import { formatDateTime } from '../../common/format';

const RESULT_TONES: Record<string, Tone> = {
  ok: 'success',
  denied: 'accent',
  offline: 'warning',
  door_opened: 'success',
  answered: 'info',
  missed: 'warning',
};

const FIELD_CLASSES: Partial<Record<LogField, string>> = {
  unit: 'whitespace-nowrap',
  type: 'xl:whitespace-nowrap',
  person: 'md:min-w-24 xl:min-w-36',
  staff: 'md:min-w-36',
  detail: 'md:min-w-28',
};

const timeColumn: TableColumn<LogEntry> = {
  header: 'Time',
  className: 'font-semibold md:min-w-28 xl:whitespace-nowrap',
  renderCell: (entry) => formatDateTime(entry.at),
};

function renderCell(entry: LogEntry, column: LogColumn): ReactNode {
  const text = formatLogCell(entry, column);
  if (column.field !== 'result' || !entry.result) return text;
  return <Badge tone={RESULT_TONES[entry.result]} label={text} />;
}

export function createLogColumns(logName: LogName): TableColumn<LogEntry>[] {
  const columns = LOG_LAYOUTS[logName].columns.map((column) => ({
    header: column.header,
    className: FIELD_CLASSES[column.field],
    renderCell: (entry: LogEntry) => renderCell(entry, column),
  }));
  return [timeColumn, ...columns];
}
