import { HOUR_MS, MINUTE_MS } from '@serambi/contracts/common';
import { formatShortCode } from '@serambi/contracts/passes';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createHttpClient } from '../../support/http-client';
import { registerPushDevice } from '../support/push';
import { startTestApi } from '../support/test-api';
import { createPassScenario } from './pass-scenario';

const api = await startTestApi();
const visitor = createHttpClient(api.url);
const loadPage = (pass, suffix = '', headers?) =>
  visitor.get(new URL(pass.url).pathname + suffix, headers);

test('the page shows the pass, with an opaque inline QR that decodes to its code', async () => {
  const { createPass } = await createPassScenario(api);
  const pass = await createPass({ visitorName: '<b>x</b>', plate: 'SBA1234G', maxEntries: 3 });

  const { body, headers } = await loadPage(pass);

  const expectedTexts = [
    '&lt;b&gt;x&lt;/b&gt;',
    formatShortCode(pass.shortCode),
    '7:00 pm – 11:00 pm',
    '3 of 3',
    'Blk 12 #05-12',
    '8 Angsana Walk',
    'SBA1234G',
    'dpo@estate.example',
  ];
  for (const text of expectedTexts) expect(body.replace(/\s/g, ' ')).toContain(text);
  const image = sharp(Buffer.from(/src="data:image\/png;base64,([^"]+)"/.exec(body)[1], 'base64'));
  expect((await image.metadata()).hasAlpha).toBe(false);
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height).data).toBe(pass.code);
  expect(body).not.toMatch(/<script|<b>|https?:\/\//);
  expect(Object.fromEntries(headers)).toMatchObject({
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'private, no-cache',
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
});

test('the link preview is the same for every link', async () => {
  const { createPass } = await createPassScenario(api);
  const getHead = ({ body }) => body.slice(0, body.indexOf('</head>'));
  const unknownPage = await visitor.get('/p/unknown');

  expect(unknownPage).toMatchObject({
    status: 404,
    body: expect.stringContaining('This link isn’t valid'),
  });
  expect(getHead(await loadPage(await createPass()))).toBe(getHead(unknownPage));
});

test('the longest page is under 20 kB in each language, chosen by link or by browser', async () => {
  const { createSeries } = await createPassScenario(api);
  const pass = await createSeries({
    visitorName: '"'.repeat(80),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    plate: 'SBA1234G',
  });
  const labels = { en: 'Save image', zh: '保存图片', ms: 'Simpan imej', ta: 'படத்தைச் சேமி' };

  for (const [language, label] of Object.entries(labels)) {
    const { body } = await loadPage(pass, `?lang=${language}`, { 'accept-language': 'ms' });
    expect(body).toContain(label);
    expect(Buffer.byteLength(body)).toBeLessThan(20_000);
    expect((await loadPage(pass, '', { 'accept-language': `fr, ${language}-SG;q=0.9` })).body).toBe(
      body,
    );
  }
  expect((await loadPage(pass, '?lang=constructor')).body).toContain(labels.en);
});

test('50 GET and HEAD requests cause no count, event or push', async () => {
  const { estate, createPass, getPass, countEvents } = await createPassScenario(api);
  const device = await registerPushDevice(api, estate.owner);
  const pass = await createPass();

  const responses = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      visitor.sendRequest(index % 2 ? 'GET' : 'HEAD', new URL(pass.url).pathname),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(50).fill(200));
  expect(await getPass(pass)).toEqual(pass);
  expect(await countEvents()).toBe(0);
  expect(await device.listPushes()).toEqual([]);
});

test('an ended pass says why, with no QR and no personal details', async () => {
  const { owner, createPass, scanPass, getTimestamp } = await createPassScenario(api);
  const plate = 'SBA1234G';
  const passesByReason = {
    'has expired': await createPass({ plate, endsAt: getTimestamp(MINUTE_MS) }),
    'was cancelled': await createPass({ plate }),
    'has been used': await createPass({ plate }),
  };
  await owner.post(`/passes/${passesByReason['was cancelled'].id}/revoke`);
  await scanPass('mainGate', passesByReason['has been used']);
  expect((await loadPage(passesByReason['has been used'])).body).toMatch(/Arrived.*<img/s);
  api.clock.advanceBy(HOUR_MS);

  for (const [reason, pass] of Object.entries(passesByReason)) {
    for (const suffix of ['', '/visit.ics']) {
      const { body } = await loadPage(pass, suffix);
      expect(body).toContain(`This pass ${reason}`);
      expect(body).not.toMatch(/image\/png|Aunty Mei|SBA1234G|05-12|Tan Wei Ling/);
      expect(body).not.toContain(formatShortCode(pass.shortCode));
    }
  }
});

test('a suspended unit’s pass is on hold, and the page does not say why', async () => {
  const { createPass, setUnitStatus } = await createPassScenario(api);
  const pass = await createPass();
  await setUnitStatus('suspended');

  const { body } = await loadPage(pass);
  expect(body).toContain('On hold');
  expect(body).not.toMatch(/suspend/i);
});

test('the calendar file has the window, or each date of a series that is not skipped', async () => {
  const { owner, createPass, createSeries } = await createPassScenario(api);
  const { body, headers } = await loadPage(await createPass(), '/visit.ics');
  expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  expect(body).toContain('DTSTART:20270107T110000Z\r\nDTEND:20270107T150000Z');
  expect(body).toContain('LOCATION:Blk 12 #05-12\\, 8 Angsana Walk');

  const series = await createSeries();
  await owner.put(`/pass-series/${series.id}/skipped-dates/2027-01-15`);
  expect((await loadPage(series, '/visit.ics')).body.match(/(?<=DTSTART:)\w+/g)).toEqual([
    '20270108T140000Z',
    '20270122T140000Z',
    '20270129T140000Z',
  ]);
});

test('a link works with the punctuation of a sentence, and a cut link explains itself', async () => {
  const { createPass } = await createPassScenario(api);
  const pass = await createPass();
  const expectedBody = (await loadPage(pass)).body;

  for (const suffix of ['.', '/', ').', '/?lang=en'])
    expect((await loadPage(pass, suffix)).body, suffix).toBe(expectedBody);
  expect((await visitor.get('/p/')).body).toContain('This link isn’t valid');
});

test('a regular pass lists its days from Monday, or as every day', async () => {
  const { createSeries } = await createPassScenario(api);
  const loadBody = async (weekdays) => (await loadPage(await createSeries({ weekdays }))).body;

  expect(await loadBody([0, 6])).toContain('Sat, Sun');
  expect(await loadBody([0, 1, 2, 3, 4, 5, 6])).toContain('Every day');
});
