import { formatUnitLabel, type UnitInput } from '@serambi/contracts/estates';
import type { ImportError } from '@serambi/contracts/imports';
import { blockCell, RecordReader, unitNumberCell } from './cell-types';
import { readTable } from './read-table';

export const UNIT_COLUMNS = {
  block: /^(block|blk|tower)(no|number)?$/,
  unit: /^unit(no|number)?$/,
};

/** The `#` stops a spreadsheet from turning a unit number into a date. */
export const UNIT_TEMPLATE = '\uFEFFblock,unit\r\n12,#05-12\r\n12A,#B1-03\r\n';

/** Returns the file's distinct units in their order. */
export async function parseUnitFile(
  content: Buffer,
): Promise<{ units: UnitInput[]; errors: ImportError[] }> {
  const { records, errors } = await readTable(content, UNIT_COLUMNS);
  const unitsByLabel = new Map<string, UnitInput>();
  for (const record of records) {
    const reader = new RecordReader(record, errors);
    const block = reader.readCell('block', blockCell);
    const number = reader.readCell('unit', unitNumberCell);
    if (block && number) unitsByLabel.set(formatUnitLabel({ block, number }), { block, number });
  }
  return { units: [...unitsByLabel.values()], errors };
}
