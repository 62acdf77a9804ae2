import { ESTATE_UTC_OFFSET_MS } from '@serambi/contracts/common';
import { formatLogCell, type LogColumn, type LogEntry } from '@serambi/contracts/logs';
import { type Options, stringify } from 'csv-stringify/sync';

const CSV_OPTIONS: Options = { escape_formulas: true, quoted: true, record_delimiter: 'windows' };

/** `2027-01-09 18:30:00`, which spreadsheets read as a date and time. */
export function formatCsvTime(instant: Date): string {
  // A time zone lookup for each row would dominate the export.
  const localTime = new Date(instant.getTime() + ESTATE_UTC_OFFSET_MS);
  return localTime.toISOString().slice(0, 19).replace('T', ' ');
}

export async function* encodeLogCsv(
  columns: LogColumn[],
  batches: AsyncIterable<LogEntry[]>,
): AsyncGenerator<string> {
  const headers = ['Time (Singapore)', ...columns.map(({ header }) => header)];
  // Excel reads a file as UTF-8 only if it starts with a byte order mark.
  yield stringify([headers], { ...CSV_OPTIONS, bom: true });
  for await (const entries of batches) {
    const records = entries.map((entry) => [
      formatCsvTime(new Date(entry.at)),
      ...columns.map((column) => formatLogCell(entry, column)),
    ]);
    yield stringify(records, CSV_OPTIONS);
  }
}
