import { expect, test } from 'vitest';
import { displayNameSchema } from './member';
import { containsNric, findHeldTerm, findTextWarnings } from './word-filter';

test.each([
  'smartwatch',
  'glue gun',
  'wine glasses',
  'Nerf guns',
  'Burgundy sofa',
  'Medicine ball',
  'Hamster cage',
  'Scunthorpe jersey',
  'Fire retardant blanket',
  '红酒杯六个',
])('a listing of %s is published', (text) => {
  expect(findHeldTerm(text, { isListing: true })).toBeNull();
});

test.each([
  ['VAPE pods', 'vape'],
  ['ｖａ\u200bｐｅ', 'vape'],
  ['九成新vape', 'vape'],
  ['2支电子烟', '电子烟'],
  ['Rokok murah', 'rokok'],
  ['Wine glasses and wine', 'wine'],
  ['Spare access\ncard', 'access card'],
  ['Leftover antibiotics', 'antibiotics'],
  ['Air gun', 'gun'],
  ['Two kittens', 'kittens'],
  ['Room, short stay', 'short stay'],
])('a listing of %j is held', (text, term) => {
  expect(findHeldTerm(text, { isListing: true })).toEqual({ rule: 'prohibited_goods', term });
});

test.each([
  ['Found a kitten', undefined],
  ['Lost my access card', undefined],
  ['Cigarette smoke again', undefined],
  ['Lost my access card, $20 reward', undefined],
  ['去死皮磨砂膏', undefined],
  ['Selling vapes', 'prohibited_goods'],
  ['Vape pods, S$20 each', 'prohibited_goods'],
  ['Giving away leftover antibiotics', 'prohibited_goods'],
  ['出售香烟', 'prohibited_goods'],
  ['You IDIOT!', 'respect'],
  ['你是白痴吗', 'respect'],
])('a post of %s is held under rule %s', (text, expectedRule) => {
  expect(findHeldTerm(text)?.rule).toBe(expectedRule);
});

test.each([
  ['S1234567D', true],
  ['ic:g7654321x.', true],
  ['身份证T0123456J', true],
  ['S 1234567 D', true],
  ['Model XS1234567D', false],
  ['S1234567', false],
])('containsNric(%j) is %s', (text, isExpected) => {
  expect(containsNric(text)).toBe(isExpected);
});

test.each([
  ['Come to #05-12', ['unit_number']],
  ['SLK1234A is in my lot, call 9123 4567', ['vehicle_plate', 'phone_number']],
  ['unit 5-12, +6581234567', ['unit_number', 'phone_number']],
  ['Open 10-12 on Sat, SGD 50 a set', []],
])('%s warns of %j', (text, expectedWarnings) => {
  expect(findTextWarnings(text)).toEqual(expectedWarnings);
});

test.each([
  'Management',
  'M.C.S.T',
  'ＳＥＣＵＲＩＴＹ',
  'Blk 12 Admin',
  'A d m i n',
  'Ádmin',
  'AdminTeam',
  'CondoAdmin',
  'M\u0430nagement',
  '管理处',
  'Former resident',
  'Big idiot',
  '\u200b',
  '\u3164',
  '\u202enimdA',
])('the display name %j is refused', (displayName) => {
  expect(displayNameSchema.safeParse(displayName).success).toBe(false);
});

test.each(['Padmini', 'Badminton Ben', '美芳', 'கவிதா', 'Nur ’Ain', 'Anna Иванова'])(
  'the display name %s is accepted',
  (displayName) => {
    expect(displayNameSchema.parse(displayName)).toBe(displayName);
  },
);
