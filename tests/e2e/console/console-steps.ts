import { readFile } from 'node:fs/promises';

export async function chooseRowAction(page, subject, actionName) {
  await page.getByRole('button', { name: `Actions for ${subject}` }).click();
  await page.getByRole('menuitem', { name: actionName }).click();
}

/** Fills the open dialog's fields by label, and clicks its button. */
export async function submitDialog(page, buttonName, valuesByLabel = {}) {
  const dialog = page.getByRole('dialog');
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await dialog.getByLabel(label, { exact: true }).fill(value);
  }
  await dialog.getByRole('button', { name: buttonName, exact: true }).click();
}

export async function readDownload(page, linkName) {
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: linkName }).click();
  return readFile(await (await download).path(), 'utf8');
}
