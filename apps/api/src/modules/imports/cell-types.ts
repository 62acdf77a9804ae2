import { parseMobile, personNameSchema } from '@serambi/contracts/auth';
import { parseBlock, parseUnitNumber } from '@serambi/contracts/estates';
import type { ImportError, ImportErrorCode } from '@serambi/contracts/imports';
import { type ResidentRole, residentRoleSchema } from '@serambi/contracts/residents';
import type { TableRecord } from './read-table';

const MAX_CELL_LENGTH = 320;
const MAX_QUOTED_LENGTH = 60;
const SCIENTIFIC_NUMBER = /^\d([.,]\d+)?E\+?\d+$/i;
/** What `6.59123E+09` becomes when its cell is formatted as a number again. */
const ROUNDED_MOBILE = /^65\d{4}0000$/;
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
/** `12-May`, `May-12`, `5/12`, `2026-05-12`, `5月12日`, or a date's serial number. */
const DATE = new RegExp(
  String.raw`^(\d{1,2}[- ]${MONTH}|${MONTH}[- ]\d|\d{1,2}[/月]\d|\d{1,4}[-/.年]\d{1,2}[-/.月]\d|[34]\d{4}$)`,
  'i',
);

interface CellType<Value> {
  parseText(text: string): Value | null;
  getErrorCode(text: string): ImportErrorCode;
}

export const textCell: CellType<string> = {
  parseText: (text) =>
    personNameSchema.safeParse(text.normalize().replace(/\s+/g, ' ')).data ?? null,
  getErrorCode: () => 'invalid_text',
};

export const idCell: CellType<string> = {
  parseText: (text) => (SCIENTIFIC_NUMBER.test(text) ? null : textCell.parseText(text)),
  getErrorCode: (text) => (SCIENTIFIC_NUMBER.test(text) ? 'scientific_notation' : 'invalid_text'),
};

export const blockCell: CellType<string> = {
  parseText: parseBlock,
  getErrorCode: () => 'invalid_block',
};

export const unitNumberCell: CellType<string> = {
  parseText: parseUnitNumber,
  getErrorCode: (text) => (DATE.test(text) ? 'converted_to_date' : 'invalid_unit_number'),
};

export const mobileCell: CellType<string> = {
  parseText: (text) => (ROUNDED_MOBILE.test(text) ? null : parseMobile(text)),
  getErrorCode: (text) =>
    SCIENTIFIC_NUMBER.test(text) || ROUNDED_MOBILE.test(text)
      ? 'scientific_notation'
      : 'invalid_mobile',
};

export const roleCell: CellType<ResidentRole> = {
  parseText: (text) =>
    residentRoleSchema.options.find((role) => role === text.toLowerCase()) ?? null,
  getErrorCode: () => 'invalid_role',
};

/** People write `'05-12` or `="05-12"` to keep text as text, and some exports write 12 as `12.0`. */
function removeCellFormatting(text: string): string {
  return text.replace(/^'|^="(.*)"$/, '$1').replace(/^(\d+)\.0+$/, '$1');
}

/** Parses one record's cells, and adds each failure to `errors`. */
export class RecordReader<Column extends string> {
  constructor(
    private readonly record: TableRecord<Column>,
    private readonly errors: ImportError[],
  ) {}

  readCell<Value>(column: Column, { parseText, getErrorCode }: CellType<Value>): Value | null {
    const text = removeCellFormatting(this.record.values[column]);
    if (text === '') return this.addError(column, 'required');
    if (text.includes('\uFFFD')) return this.addError(column, 'invalid_encoding');
    const value = text.length <= MAX_CELL_LENGTH ? parseText(text) : null;
    return value ?? this.addError(column, getErrorCode(text));
  }

  addError(
    column: Column,
    code: ImportErrorCode,
    value: string = this.record.values[column],
  ): null {
    this.errors.push({
      row: this.record.row,
      code,
      column,
      value: value.slice(0, MAX_QUOTED_LENGTH),
    });
    return null;
  }
}
