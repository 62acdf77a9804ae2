import {
  type ImportError,
  type ImportErrorCode,
  MAX_IMPORT_MEGABYTES,
} from '@serambi/contracts/imports';
import { Banner } from '@serambi/ui-web';
import type { ReactElement } from 'react';
import type { ErrorMessages } from '../../common/api/error-text';
import { formatCount } from '../../common/format';
import { PreviewList } from './preview-list';

export const FILE_ERROR_MESSAGES: ErrorMessages = {
  payload_too_large: `That file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it and import each part.`,
  import_too_many_rows: 'That file has more than {limit} rows. Split it and import each part.',
  import_format_unsupported: 'Save the file as CSV or XLSX, with no password, and try again.',
  import_unreadable: 'That file is damaged. Save a new copy and try again.',
  import_multiple_sheets: 'More than one sheet has these columns. Put the rows on one sheet.',
  import_workbook_too_large: 'That workbook is too big. Copy the list into a new file.',
};

const ROW_ERROR_TEXTS: Record<ImportErrorCode, string> = {
  missing_column: 'This column is missing from the header row.',
  duplicate_column: 'This column appears twice. Remove one.',
  no_rows: 'There are no rows under the header.',
  unclosed_quote: 'A quotation mark is never closed.',
  extra_cells: 'This row has more cells than the header. Check for a stray comma.',
  invalid_encoding: 'Some letters were lost in saving. Save as XLSX or as “CSV UTF-8”.',
  converted_to_date: 'Your spreadsheet turned this into a date. Retype it with a #, like #05-12.',
  scientific_notation:
    'Your spreadsheet shortened this number. Format the column as text and retype it.',
  required: 'This cell is empty.',
  invalid_text: 'This text is too long or has a character that can’t be saved.',
  invalid_block: 'This isn’t a block, like 12 or 12A.',
  invalid_unit_number: 'This isn’t a unit number, like #05-12.',
  invalid_mobile: 'This isn’t a mobile number, like 9123 4567.',
  invalid_role: 'The role must be Owner or Tenant.',
  unknown_unit: 'This unit isn’t in the estate’s list. Add it under Units first.',
  unknown_door: 'No door has this name. Add it under Doors first.',
  duplicate_value: 'An earlier row has the same value.',
};

export function ImportErrorList({ errors }: { errors: ImportError[] }): ReactElement {
  return (
    <>
      <Banner
        tone="accent"
        message={`Nothing has been imported. Fix ${formatCount(errors.length, 'problem')}, then choose the file again.`}
      />
      <PreviewList
        label="Problems"
        items={errors}
        renderItem={({ row, code, column, value }) => (
          <div>
            <p className="font-bold">
              {[`Row ${row}`, column && `column “${column}”`].filter(Boolean).join(', ')}
              {value && <span className="font-normal">: {value}</span>}
            </p>
            <p className="text-secondary">{ROW_ERROR_TEXTS[code]}</p>
          </div>
        )}
      />
    </>
  );
}
