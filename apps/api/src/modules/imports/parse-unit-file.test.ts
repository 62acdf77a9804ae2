import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { parseUnitFile, UNIT_TEMPLATE } from './parse-unit-file';

const ROWS = [
  ['block', 'unit'],
  [12, '05-12'],
  ['12A', 'B1-03'],
];
const EXPECTED = {
  units: [
    { block: '12', number: '05-12' },
    { block: '12A', number: 'B1-03' },
  ],
  errors: [],
};

const parseContent = (content) => parseUnitFile(Buffer.from(content));
const createWorkbook = (...sheets) =>
  writeExcelFile(sheets.map((data, index) => ({ data, sheet: `Sheet${index}` }))).toBuffer();

async function editWorksheet(editXml) {
  const parts = unzipSync(await createWorkbook(ROWS));
  const name = 'xl/worksheets/sheet1.xml';
  return zipSync(
    { ...parts, [name]: strToU8(editXml(strFromU8(parts[name]))) },
    { level: 1, mtime: '2026-01-01' },
  );
}

test.each([
  ['the template', UNIT_TEMPLATE],
  ['a byte order mark and mixed line ends', '\uFEFF"block",unit\r\n12,05-12\n12A,B1-03\r'],
  ['semicolons', 'block;unit;owner\n12;05-12;Tan, W\n12A;B1-03;'],
  ['tabs', 'note\tblock\tunit\n\t12\t05-12\n\t12A\tB1-03'],
  [
    'Unicode text from Excel',
    Buffer.from('\uFEFFblock\tunit\r\n12\t05-12\r\n12A\tB1-03\r\n', 'utf16le'),
  ],
  [
    'other headings and extra columns',
    'S/N, UNIT NO. ,Size,Blk\n1,#5-12,3" tile,Blk 12\n2, "b1-3",,12a,note',
  ],
  [
    'a title and empty rows',
    'Angsana Court; units, 2026\nUnit\n\nblock,unit\n\n12,05-12\n,\n12A,B1-03\n , \n',
  ],
  ['a repeated header and unit', 'block,unit\n12,05-12\nblock,unit\n12A,B1-03\n12,5-12'],
  ['a whole number with a decimal point', 'block,unit\n12.0,05-12\n12A,B1-03'],
  ['cells protected as text', `block,unit\n12,="05-12"\n12A,'B1-03`],
])('a CSV file with %s equals a clean one', async (_, content) => {
  expect(await parseContent(content)).toEqual(EXPECTED);
});

test('a workbook with a cover sheet, a title and empty rows equals a clean file', async () => {
  const workbook = await createWorkbook(
    [['Read me']],
    [['Units'], [], ROWS[0], ROWS[1], [], ROWS[2]],
  );
  expect(await parseContent(workbook)).toEqual(EXPECTED);
});

test.each([
  '12-May',
  'May-12',
  '5 Dec',
  '5/12/2026',
  '05-12-2026',
  '2026-05-12',
  '5月12日',
  '46154',
])('%s is a unit that a spreadsheet turned into a date', async (value) => {
  expect(
    await parseContent(`Units\n\nblock,unit,note\n12,01-01,"two\nlines"\n\n12,${value}`),
  ).toEqual({
    units: [{ block: '12', number: '01-01' }],
    errors: [{ row: 6, code: 'converted_to_date', column: 'unit', value }],
  });
});

test('a date cell in a workbook names its row', async () => {
  const dateCell = { value: new Date('2026-12-05'), type: Date, format: 'dd-mmm' };
  const { errors } = await parseContent(await createWorkbook([[], ...ROWS, [12, dateCell]]));
  expect(errors).toMatchObject([{ row: 5, code: 'converted_to_date' }]);
});

test.each([
  ['block,floor\n12,5', { row: 1, code: 'missing_column', column: 'unit' }],
  ['block,unit,Unit No\n12,05-12,05-13', { row: 1, code: 'duplicate_column', column: 'unit' }],
  ['block,unit\n', { row: 2, code: 'no_rows' }],
  ['block,unit\n12,05-12\n12,"05-13\n12,05-14', { row: 3, code: 'unclosed_quote' }],
  ['block,unit\n,05-12', { row: 2, code: 'required', column: 'block' }],
  ['block,unit\n12,05-\x0012', { row: 2, code: 'invalid_unit_number' }],
  [Buffer.from('block,unit\n12,05\x9612', 'latin1'), { row: 2, code: 'invalid_encoding' }],
])('%j has the error %j', async (content, expectedError) => {
  expect((await parseContent(content)).errors).toMatchObject([expectedError]);
});

test('a file has at most 20,000 rows', async () => {
  const createCsv = (rowCount) => `block,unit\n${'12,05-12\n'.repeat(rowCount)}`;
  expect((await parseContent(createCsv(20_000))).errors).toEqual([]);
  for (const rowCount of [20_001, 500_000]) {
    await expect(parseContent(createCsv(rowCount))).rejects.toMatchObject({
      code: 'import_too_many_rows',
    });
  }
});

test.each([
  ['an XLS file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import_format_unsupported'],
  [
    'a truncated workbook',
    async () => (await createWorkbook(ROWS)).subarray(0, 900),
    'import_unreadable',
  ],
  ['two sheets of units', () => createWorkbook(ROWS, ROWS), 'import_multiple_sheets'],
  [
    'a decompression bomb',
    () => editWorksheet((xml) => xml + ' '.repeat(45e6)),
    'import_workbook_too_large',
  ],
  [
    'a distant cell',
    () => editWorksheet((xml) => xml.replace('"B3"', '"XFD1048576"')),
    'import_workbook_too_large',
  ],
  [
    'a distant row',
    () => editWorksheet((xml) => xml.replace('r="3"', 'r="1e12"')),
    'import_workbook_too_large',
  ],
  [
    'a zero-padded distant row',
    () => editWorksheet((xml) => xml.replace('r="3"', `r="${'0'.repeat(40)}999999999"`)),
    'import_workbook_too_large',
  ],
])('%s is refused', async (_, createContent, code) => {
  await expect(parseContent(await createContent())).rejects.toMatchObject({ code });
});

test('a damaged file gives units, row errors or a named refusal', async () => {
  const workbook = await editWorksheet((xml) => xml);
  const damagedWorkbook = fc
    .tuple(fc.nat(workbook.length - 1), fc.nat(255))
    .map(([index, byte]) => workbook.with(index, byte));
  const token = fc.constantFrom(
    'block,unit\n',
    '12',
    '05-12',
    ',',
    ';',
    '\t',
    '"',
    '\n',
    '\r',
    '\0',
    ' ',
    '\uFEFF',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(damagedWorkbook, fc.string({ unit: token, maxLength: 20 }), fc.uint8Array()),
      (content) =>
        parseContent(content).then(
          ({ units, errors }) => void expect(units.length + errors.length).toBeGreaterThan(0),
          (error) => void expect(error.code).toMatch(/^import_/),
        ),
    ),
    { seed: 1, numRuns: 600 },
  );
});
