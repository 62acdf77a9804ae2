import { expect, test } from 'vitest';
import { buildEstateQrPayload, parseEstateQrPayload } from './estate-qr';

const ESTATE_ID = '5d0f6f1c-7a0e-4c57-9d52-3f1f4f0b8a11';

test('the payload of a printed poster gives its estate id', () => {
  expect(buildEstateQrPayload(ESTATE_ID)).toBe(`serambi://register?estateId=${ESTATE_ID}`);
  expect(parseEstateQrPayload(buildEstateQrPayload(ESTATE_ID))).toBe(ESTATE_ID);
});

test.each(['', ESTATE_ID, `https://example.com/?estateId=${ESTATE_ID}`, buildEstateQrPayload('1')])(
  '%j is not an estate QR',
  (payload) => {
    expect(parseEstateQrPayload(payload)).toBeNull();
  },
);
