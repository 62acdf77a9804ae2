import { fileURLToPath } from 'node:url';
import { getSuccessBody } from '../../support/http-client';
import { getButton } from '../support/buttons';
import { test as base } from '../support/fixtures';

export const PHOTO_PATH = fileURLToPath(
  new URL('../../../apps/mobile/assets/icon.png', import.meta.url),
);

/** Joins Community. `sendRequest` takes a path under /community and returns the response's body. */
export async function joinCommunity(api, account, displayName) {
  const client = api.createClient(account);
  const sendRequest = (method, path, body?) =>
    client.sendRequest(method, `/community${path}`, body).then(getSuccessBody);
  await sendRequest('PUT', '/membership', { displayName, hasAcceptedRules: true });
  return {
    ...account,
    sendRequest,
    createPost: (body, values = {}) =>
      sendRequest('POST', '/posts', { type: 'discussion', body, ...values }),
    createListing: (title, values = {}) =>
      sendRequest('POST', '/listings', {
        type: 'sale',
        title,
        category: 'furniture',
        priceCents: 4500,
        ...values,
      }),
  };
}

export const test = base.extend({
  /** Members of `estate`: Wei Ling, who is its owner account, and Farid in block 12; Priya in 14. */
  members: async ({ api, estate }, use) => {
    const [weiLing, priya, farid] = await Promise.all([
      joinCommunity(api, estate.owner, 'Wei Ling'),
      joinCommunity(api, estate.neighbors[0], 'Priya'),
      joinCommunity(api, estate.neighbors[1], 'Farid'),
    ]);
    await use({ weiLing, priya, farid });
  },
});

/** Screens lower in the stack stay mounted, so text is matched among visible elements. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getItem(page, testId, hasText?) {
  return page.getByTestId(testId).filter({ visible: true, hasText });
}

export function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Presses the named buttons in turn, each in the sheet or dialog that the previous one opened. */
export async function pressDialogButtons(page, ...names) {
  for (const name of names) await getButton(page.getByRole('dialog'), name).click();
}

export async function pickPhotos(page, buttonName, files) {
  await getButton(page, buttonName).click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressDialogButtons(page, 'Choose from library');
  await (await fileChooser).setFiles(files);
}

export async function sendText(page, fieldName, text) {
  await getField(page, fieldName).fill(text);
  await getButton(page, 'Send').click();
}
