import { expect, test } from 'vitest';
import { parseGuestNames } from './guest-names';

test.each([
  ['Priya, Ravi s/o Kumar;Anne-Marie\r\n\r\n', ['Priya', 'Ravi s/o Kumar', 'Anne-Marie']],
  ['1.\u2060 \u2060Priya\n2) Daniel\n- Siti\n• Daniel\n5.', ['Priya', 'Daniel', 'Siti', 'Daniel']],
  ['陈伟明、林美玲，王芳', ['陈伟明', '林美玲', '王芳']],
  [' \n ', []],
])('%j is split into %j', (text, expectedNames) => {
  expect(parseGuestNames(text)).toEqual(expectedNames);
});
