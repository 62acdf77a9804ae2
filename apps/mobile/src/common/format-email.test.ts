import { expect, test } from 'vitest';
import { formatEmail } from './format-email';

test.each([
  ['wei.ling@example.com', ['wei.ling', '@example.com']],
  ['alexandra.wong.meiling@example.com', ['alexandra', '.wong', '.meiling', '@example.com']],
  ['mei@consultingpartners.example', ['mei', '@consultingpartners', '.example']],
  ['', ['']],
])('formatEmail(%j) can wrap into %j', (email, expectedSegments) => {
  expect(formatEmail(email).split('\u200B')).toEqual(expectedSegments);
});
