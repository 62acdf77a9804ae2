import { expect } from '@playwright/test';
import { CONSOLE_COOKIE_NAME } from '@serambi/api/common/access/authenticator';
import { createBrowserErrorLog } from './browser-errors';
import { test as base } from './server-fixtures';

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };
const DESKTOP_OPTIONS = { viewport: { width: 1360, height: 900 } };

/** Runs in a page. A banner arrives at any moment, covers the header and repeats screen text. */
function hidePushBanners() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('[data-testid=push-banner] { display: none !important }');
  document.adoptedStyleSheets.push(sheet);
}

/** Playwright's `only-on-failure` would also capture each page of a test that passes. */
async function attachScreenshots(pages, testInfo) {
  await Promise.allSettled(
    pages.map(async (page, index) => {
      const path = testInfo.outputPath(`page-${index + 1}.png`);
      await page.screenshot({ path, timeout: 5000 });
      await testInfo.attach('screenshot', { path });
    }),
  );
}

export const test = base.extend({
  browserErrors: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads dependencies from the pattern.
    async ({}, use) => {
      const log = createBrowserErrorLog();
      await use(log);
      expect(log.listUnexpectedMessages(), 'Unexpected browser errors or warnings').toEqual([]);
    },
    { auto: true },
  ],

  context: async ({ context, browserErrors }, use) => {
    browserErrors.watchContext(context);
    await use(context);
  },

  /** Opens a blank page in a context of its own. `options` are Playwright's context options. */
  createPage: async ({ browser: defaultBrowser, browserErrors }, use, testInfo) => {
    const contexts = [];
    await use(async ({ browser = defaultBrowser, showsPushes = false, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      if (!showsPushes) await context.addInitScript(hidePushBanners);
      browserErrors.watchContext(context);
      return context.newPage();
    });
    const pages = contexts.flatMap((context) => context.pages());
    if (testInfo.status !== testInfo.expectedStatus) await attachScreenshots(pages, testInfo);
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** Opens the phone app as `account`, or as a new install when it is null. */
  openApp: async ({ api, createPage }, use) => {
    await use(async (account = null, { path = '/', ...options } = {}) => {
      const page = await createPage({ ...PHONE_OPTIONS, baseURL: api.appUrl, ...options });
      const { sessionToken, refreshToken = sessionToken } = account ?? {};
      await page.goto(
        account ? `${path}#${new URLSearchParams({ sessionToken, refreshToken })}` : path,
      );
      return page;
    });
  },

  /** Opens the console as the staff `account`, or signed out when it is null. */
  openConsole: async ({ api, createPage }, use) => {
    await use(async (account = null, { path = '/', ...options } = {}) => {
      const page = await createPage({ ...DESKTOP_OPTIONS, baseURL: api.url, ...options });
      if (account) {
        const cookie = { name: CONSOLE_COOKIE_NAME, value: account.sessionToken, url: api.url };
        await page.context().addCookies([{ ...cookie, httpOnly: true, sameSite: 'Strict' }]);
      }
      await page.goto(path);
      return page;
    });
  },
});

export { expect };
