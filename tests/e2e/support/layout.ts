import { expect } from '@playwright/test';

/** Checks that the page does not scroll sideways and that no heading is cut off. */
export async function expectNoOverflow(page) {
  const overflowingTags = await page
    .locator('html, :is(h1, h2):not(.sr-only)')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth ||
            element.getBoundingClientRect().right > window.innerWidth,
        )
        .map((element) => element.tagName),
    );
  expect(overflowingTags).toEqual([]);
}
