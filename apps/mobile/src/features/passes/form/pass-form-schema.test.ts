import { getFieldIssue } from '@serambi/contracts/common';
import { expect, test } from 'vitest';
import { createPassFormSchema } from './pass-form-schema';
import { createInitialValues } from './pass-form-values';

const OPENED_AT_MS = Date.parse('2027-01-08T23:58:00+08:00');
const DOORS = [{ id: '0b9e4c1a-52f3-4d7e-9a60-3c1f5e8d2b47' }];

function parseForm(changes, { now = new Date(OPENED_AT_MS), doors = DOORS } = {}) {
  const values = { ...createInitialValues({ visitorName: 'Priya' }, OPENED_AT_MS), ...changes };
  return createPassFormSchema(doors, () => now).safeParse(values);
}

function listIssueCodes(changes) {
  return parseForm(changes).error?.issues.map((issue) => getFieldIssue(issue).code) ?? [];
}

test.each([
  ['visit', '2027-01-09T00:20:00', '2027-01-09T04:20:00'],
  ['delivery', '2027-01-09T00:20:00', '2027-01-09T01:50:00'],
  ['today', '2027-01-09T00:20:00', '2027-01-09T23:59:59'],
  ['tomorrow', '2027-01-10T00:00:00', '2027-01-10T23:59:59'],
])('resolves the %s preset at submission, in Singapore time', (preset, start, end) => {
  expect(parseForm({ preset }, { now: new Date('2027-01-09T00:20:41+08:00') }).data).toMatchObject({
    startsAt: new Date(`${start}+08:00`).toISOString(),
    endsAt: new Date(`${end}+08:00`).toISOString(),
  });
});

test('reports a time issue beside the issues of other fields', () => {
  const changes = {
    visitorName: ' ',
    plate: '#',
    preset: 'custom',
    endsAt: '2027-01-01T00:00:00Z',
  };
  expect(listIssueCodes(changes).sort()).toEqual(['end_before_start', 'invalid_plate', 'required']);
});

test('ignores the fields that the selected kind hides', () => {
  expect(parseForm({ kind: 'delivery', plate: '#', weekdays: [] }).data).toMatchObject({
    visitorName: '',
    plate: null,
  });
});

test('requires an eligible door only when the unit has one', () => {
  expect(listIssueCodes({ doorIds: ['removed-door'] })).toEqual(['door_required']);
  expect(parseForm({}, { doors: [] }).data.doorIds).toEqual([]);
});

test('falls back to the defaults for invalid route parameters', () => {
  const params = {
    kind: 'x',
    visitorName: ['a', 'b'],
    maxEntries: '21',
    weekdays: '9',
    startTime: '25:00',
  };
  expect(createInitialValues(params, OPENED_AT_MS)).toEqual(createInitialValues({}, OPENED_AT_MS));
});
