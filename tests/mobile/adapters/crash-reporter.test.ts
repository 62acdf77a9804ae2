import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from '@serambi/mobile/src/adapters/crash-reporter';

const PASS_LINK = 'https://serambi.example.sg/p/Zk3vQ9xT1bLw8rYc5nHs2A';

test('Sentry is off without a DSN', () => {
  createCrashReporter(undefined).reportError(new Error('failure'));
  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('an event keeps its stack trace and holds no personal data or pass link', () => {
  createCrashReporter('https://key@sentry.test/1');
  const [options] = Sentry.init.mock.calls[0];
  const frame = { filename: 'app:///main.jsbundle', function: 'sharePass', lineno: 1, colno: 42 };
  const event = options.beforeSend({
    release: 'sg.serambi.app@1.0.0',
    message: 'Tan Wei Ling',
    transaction: '/passes/new?visitorName=Aunty+Mei',
    user: { email: 'wei.ling@example.com', ip_address: '203.0.113.7' },
    request: { url: PASS_LINK, headers: { authorization: 'Bearer secret' } },
    breadcrumbs: [{ category: 'xhr', data: { url: PASS_LINK } }],
    extra: { mobile: '+6591234567' },
    tags: { unit: '05-12' },
    contexts: {
      device: { name: 'Wei Ling’s iPhone', model: 'iPhone17,3' },
      route: { name: PASS_LINK },
    },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: `Cannot share ${PASS_LINK} with Aunty Mei`,
          mechanism: { type: 'generic', handled: false, data: { target: PASS_LINK } },
          stacktrace: { frames: [{ ...frame, vars: { visitorName: 'Aunty Mei' } }] },
        },
      ],
    },
  });

  expect(JSON.parse(JSON.stringify(event))).toEqual({
    release: 'sg.serambi.app@1.0.0',
    contexts: { os: {}, device: { model: 'iPhone17,3' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          mechanism: { type: 'generic', handled: false },
          stacktrace: { frames: [frame] },
        },
      ],
    },
  });
  expect(options).toMatchObject({
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
  });
});
