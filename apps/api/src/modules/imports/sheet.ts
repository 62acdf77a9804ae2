import { MAX_IMPORT_ROWS } from '@serambi/contracts/imports';
import { ProblemError } from '../../common/errors/problem-error';

/** A row that has content. `row` is the number that a spreadsheet shows. */
interface SheetRow {
  row: number;
  cells: string[];
}

export interface Sheet {
  rows: SheetRow[];
  /** The row where reading stopped because a quoted cell never ends. */
  unclosedQuoteRow?: number;
}

export function createRowLimitError(): ProblemError {
  return new ProblemError(
    'import_too_many_rows',
    `file must have at most ${MAX_IMPORT_ROWS} rows`,
    { limit: MAX_IMPORT_ROWS },
  );
}
