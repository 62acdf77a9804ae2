import { createFileForm } from '../../../support/http-client';

const UNKNOWN_ID = '3f2b8c1e-7a4d-4e6f-9b0a-5c8d7e6f1a2b';
const NUL_TEXT = 'a\u0000b';

const WRONG_TYPES = [undefined, null, true, 7, NUL_TEXT, [], [[null]], { toString: 1 }];
const NUMBERS = [-1, 0, 1.5, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, -(2 ** 53), 1e308];
const IDS = [UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), '00000000-0000-0000-0000-000000000000', '-'];
const DATES = ['0000-01-01', '1969-12-31', '2000-01-01', '2027-02-30', '2999-12-31', '9999-12-31'];
const INSTANTS = [
  ...DATES.map((date) => `${date}T23:59:59.999Z`),
  '2030-01-01T00:00:00+23:59',
  '2030-01-01T00:00:00.123456789012Z',
  '+275760-09-13T00:00:00Z',
];
const TEXTS = [
  '',
  ' \u200b\n',
  'a\ud800b',
  `'"; --\\`,
  '%_\\',
  "a:* & !(b | ') <-> {c}",
  '<b>{{x}}</b>\r\nx: $1',
  '__proto__',
  '陈👨‍👩‍👧\u202eİ\ufdfa',
  `e${'\u0301'.repeat(3000)}`,
  '9'.repeat(30),
  'x'.repeat(10_000),
];
const CURSORS = [
  `9999999999999_${UNKNOWN_ID}`,
  `0_${UNKNOWN_ID}`,
  `${'9'.repeat(30)}_${UNKNOWN_ID}`,
  JSON.stringify([1e308, NUL_TEXT, UNKNOWN_ID]),
  'null',
].map((text) => Buffer.from(text).toString('base64url'));

function listVariants(schema) {
  const variants = schema.oneOf ?? schema.anyOf ?? schema.allOf ?? [];
  return [schema, ...variants.flatMap(listVariants)];
}

function listValuesOfType({ type, format, enum: options }) {
  const types = [type].flat();
  if (types.includes('integer') || types.includes('number')) return NUMBERS;
  if (!types.includes('string')) return [];
  if (options) return ['__proto__'];
  return { uuid: IDS, date: DATES, 'date-time': INSTANTS }[format] ?? TEXTS;
}

/** Values for a path or query parameter, where everything is text. */
export function listParameterValues({ name, schema = { type: 'string' } }) {
  const values = listVariants(schema).flatMap(listValuesOfType);
  return [
    ...new Set([NUL_TEXT, ...values, ...(name === 'cursor' ? [...CURSORS, ...NUMBERS] : [])]),
  ];
}

/** Copies of `validValue` in which the whole or one field, at any depth, is replaced. */
export function listBodyValues(schema, validValue) {
  const variants = listVariants(schema);
  const values = [...new Set([...WRONG_TYPES, ...variants.flatMap(listValuesOfType)])];
  for (const { properties = {}, items } of variants) {
    for (const [key, fieldSchema] of Object.entries(properties)) {
      values.push(
        ...listBodyValues(fieldSchema, validValue?.[key]).map((value) => ({
          ...validValue,
          [key]: value,
        })),
      );
    }
    if (items) {
      const [firstItem, ...otherItems] = validValue ?? [];
      values.push([firstItem, firstItem], Array(1000).fill(firstItem));
      values.push(...listBodyValues(items, firstItem).map((value) => [value, ...otherItems]));
    }
  }
  return values;
}

export function listUploadBodies(validFile) {
  const textForm = new FormData();
  textForm.set('file', 'text');
  const twoFileForm = createFileForm(validFile, validFile.name);
  twoFileForm.append('file', validFile);
  return [
    undefined,
    { file: 'text' },
    new FormData(),
    textForm,
    twoFileForm,
    createFileForm(validFile.slice(0, Math.floor(validFile.size / 2)), validFile.name),
    ...['', NUL_TEXT, 'PK\u0003\u0004', '"'].map((content) =>
      createFileForm(content, validFile.name),
    ),
    ...[NUL_TEXT, '../a', ...TEXTS].map((fileName) => createFileForm(validFile, fileName)),
  ];
}
