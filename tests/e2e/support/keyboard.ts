import { expect } from '@playwright/test';

const CONTROL_SELECTOR =
  ':is(a[href], button, input, select, textarea):not(:disabled, [tabindex="-1"], [type=radio])';
/** Tab also stops at scrollable regions and at each part of a date field. */
const EXTRA_TAB_STOP_COUNT = 16;

/** Presses Tab once around the page, and expects every control to get a visible focus. */
export async function expectKeyboardReachable(page) {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  const unreached = await page.evaluateHandle(() => new Set());
  await controls.evaluateAll((elements, unreachedElements) => {
    for (const element of elements) {
      unreachedElements.add(element);
      element.addEventListener('keyup', () => {
        const { outlineStyle, boxShadow } = getComputedStyle(element);
        if (outlineStyle !== 'none' || boxShadow !== 'none') unreachedElements.delete(element);
      });
    }
  }, unreached);

  const pressCount = (await controls.count()) + EXTRA_TAB_STOP_COUNT;
  for (let index = 0; index < pressCount; index++) await page.keyboard.press('Tab');

  const unreachedMarkup = await unreached.evaluate((elements) =>
    [...elements].filter((element) => element.isConnected).map((element) => element.outerHTML),
  );
  expect(unreachedMarkup, 'Controls without a visible keyboard focus').toEqual([]);
}
