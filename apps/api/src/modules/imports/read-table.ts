import { type ImportError, MAX_IMPORT_ROWS } from '@serambi/contracts/imports';
import { ProblemError } from '../../common/errors/problem-error';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { createRowLimitError, type Sheet } from './sheet';

const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_COLUMN_COUNT = 500;
const ZIP_SIGNATURE = '504b0304';
/** XLS or an encrypted workbook, PDF, PNG and JPEG. */
const UNSUPPORTED_SIGNATURE = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;

/** Each column's pattern for its heading, in lower case and without spaces or punctuation. */
type ColumnPatterns<Column extends string> = Record<Column, RegExp>;

export interface TableRecord<Column extends string> {
  row: number;
  values: Record<Column, string>;
  /** The row has content to the right of the last heading. */
  hasExtraCells: boolean;
}

export interface Table<Column extends string> {
  records: TableRecord<Column>[];
  errors: ImportError[];
}

interface Header {
  row: number;
  width: number;
  columns: { column: string; indexes: number[] }[];
  matchCount: number;
}

/** Returns the first of the rows that name the most columns, which skips a title above it. */
function findHeader({ rows }: Sheet, patterns: ColumnPatterns<string>): Header {
  return [{ row: 1, cells: [] }, ...rows.slice(0, HEADER_SEARCH_ROW_COUNT)]
    .map(({ row, cells }) => {
      const headings = cells.slice(0, HEADER_SEARCH_COLUMN_COUNT).map((cell) =>
        cell
          .normalize('NFKC')
          .toLowerCase()
          .replace(/[^a-z0-9]/g, ''),
      );
      const columns = Object.entries(patterns).map(([column, pattern]) => ({
        column,
        indexes: headings.flatMap((heading, index) => (pattern.test(heading) ? index : [])),
      }));
      const matchCount = columns.filter(({ indexes }) => indexes.length > 0).length;
      return { row, width: cells.length, columns, matchCount };
    })
    .reduce((best, header) => (header.matchCount > best.matchCount ? header : best));
}

async function readSheet(content: Buffer, patterns: ColumnPatterns<string>): Promise<Sheet> {
  const countMatches = (sheet: Sheet): number => findHeader(sheet, patterns).matchCount;
  const signature = content.toString('hex', 0, 4);
  if (UNSUPPORTED_SIGNATURE.test(signature)) {
    throw new ProblemError('import_format_unsupported', 'file must be CSV or XLSX');
  }
  if (signature !== ZIP_SIGNATURE) return readCsv(content, countMatches);
  const sheets = await readWorkbook(content);
  const [best = { rows: [] }, next] = sheets.sort((a, b) => countMatches(b) - countMatches(a));
  if (next && countMatches(next) === Object.keys(patterns).length) {
    throw new ProblemError(
      'import_multiple_sheets',
      'file must have 1 sheet with the expected columns',
    );
  }
  return best;
}

/** Reads the named columns of a CSV or XLSX file as text. */
export async function readTable<Column extends string>(
  content: Buffer,
  patterns: ColumnPatterns<Column>,
): Promise<Table<Column>> {
  const sheet = await readSheet(content, patterns);
  if (sheet.unclosedQuoteRow) {
    return { records: [], errors: [{ row: sheet.unclosedQuoteRow, code: 'unclosed_quote' }] };
  }
  const header = findHeader(sheet, patterns);
  const errors = header.columns
    .filter(({ indexes }) => indexes.length !== 1)
    .map(
      ({ column, indexes }): ImportError => ({
        row: header.row,
        code: indexes.length === 0 ? 'missing_column' : 'duplicate_column',
        column,
      }),
    );
  if (errors.length > 0) return { records: [], errors };

  // A printed report repeats its header on each page.
  const headerText = sheet.rows.find(({ row }) => row === header.row)?.cells.join();
  const rows = sheet.rows.filter(
    ({ row, cells }) => row > header.row && cells.join() !== headerText,
  );
  if (rows.length > MAX_IMPORT_ROWS) throw createRowLimitError();
  const records = rows.map(({ row, cells }) => ({
    row,
    values: Object.fromEntries(
      header.columns.map(({ column, indexes: [index = 0] }) => [column, cells[index] ?? '']),
    ) as Record<Column, string>,
    hasExtraCells: cells.slice(header.width).some(Boolean),
  }));
  return { records, errors: records.length > 0 ? [] : [{ row: header.row + 1, code: 'no_rows' }] };
}
