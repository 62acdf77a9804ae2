import { MAX_IMPORT_ROWS } from '@serambi/contracts/imports';
import { CsvError, parse } from 'csv-parse/sync';
import { createRowLimitError, type Sheet } from './sheet';

const DELIMITERS = [',', ';', '\t'];
const SAMPLE_BYTES = 64 * 1024;
const SAMPLE_RECORD_COUNT = 100;
/** Leaves room for the rows of bare delimiters that a spreadsheet writes for formatted cells. */
const MAX_RECORD_COUNT = 2 * MAX_IMPORT_ROWS;

function parseSheet(content: Buffer, delimiter: string, recordLimit?: number): Sheet {
  const sheet: Sheet = { rows: [] };
  try {
    parse(content, {
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      to: recordLimit,
      on_record: (record: string[], { records, empty_lines }) => {
        if (records > MAX_RECORD_COUNT) throw createRowLimitError();
        const cells = record.map((cell) => cell.trim());
        if (cells.some(Boolean)) sheet.rows.push({ row: records + empty_lines, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    sheet.unclosedQuoteRow = Number(error.records) + Number(error.empty_lines) + 1;
  }
  return sheet;
}

/** Reads `content` with the delimiter whose first rows get the highest `scoreSample`. */
export function readCsv(content: Buffer, scoreSample: (sample: Sheet) => number): Sheet {
  const scores = DELIMITERS.map((delimiter) =>
    scoreSample(parseSheet(content.subarray(0, SAMPLE_BYTES), delimiter, SAMPLE_RECORD_COUNT)),
  );
  return parseSheet(content, DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',');
}
