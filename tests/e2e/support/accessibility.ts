import { expect } from '@playwright/test';
import axe from 'axe-core';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  // Each frame is checked as a document of its own.
  iframes: false,
};

async function listFrameViolations(frame) {
  if (!(await frame.evaluate(() => 'axe' in window))) await frame.evaluate(axe.source);
  return frame.evaluate(async (options) => {
    const { violations } = await window.axe.run(options);
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  }, AXE_OPTIONS);
}

async function listViolations(page) {
  return (await Promise.all(page.frames().map(listFrameViolations))).flat();
}

/** Checks WCAG 2.2 AA with axe. It polls because text that is fading in has too little contrast. */
export async function expectAccessible(page) {
  await expect.poll(() => listViolations(page), { timeout: 30_000 }).toEqual([]);
}
