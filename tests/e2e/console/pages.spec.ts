import { navigationItems } from '../../../apps/web/src/features/shell/navigation';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { expectKeyboardReachable } from '../support/keyboard';
import { expectNoOverflow } from '../support/layout';

const WIDTHS = [390, 768, 1024, 1440];

const pages = [
  { path: '/sign-in', heading: 'Sign in' },
  { path: '/guardhouse', login: 'guard' },
  ...navigationItems.map(({ href, label }) => ({ path: href, heading: label, login: 'manager' })),
];

function countClippedElements(elements) {
  return elements.filter((element) => element.getBoundingClientRect().right > innerWidth).length;
}

/** Checks for overflow at every width, and runs axe at the widths of `themesByWidth`. */
async function expectUsable(page, themesByWidth) {
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByRole('main').getByRole('alert')).toHaveCount(0);
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: 900 });
    await test.step(`${width} px`, () => expectNoOverflow(page));
    const clippedCount = await page.locator('td button').evaluateAll(countClippedElements);
    expect(clippedCount, `Row actions out of view at ${width} px`).toBe(0);
    const colorScheme = themesByWidth[width];
    if (!colorScheme) continue;
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveClass(colorScheme);
    await expectAccessible(page);
  }
}

for (const { path, heading, login } of pages) {
  test(`${path} passes axe in both themes, fits every width and works by keyboard`, async ({
    sample,
    openConsole,
  }) => {
    const page = await openConsole(sample[login], { path });
    await expect(page.getByRole('heading', { level: 1, name: heading })).not.toHaveText('Serambi');
    await expectUsable(page, { 390: 'dark', 1440: 'light' });
    await expectKeyboardReachable(page);

    for (const tab of (await page.getByRole('tab').all()).slice(1)) {
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
      await expectUsable(page, { 390: 'light', 1440: 'dark' });
    }
  });
}
