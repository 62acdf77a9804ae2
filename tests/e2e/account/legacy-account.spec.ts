import { generateMobile } from '../../../dev/fixtures/accounts';
import { createFileForm } from '../../support/http-client';
import { expectAccessible } from '../support/accessibility';
import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { expectHome, signInWithCode } from './account-steps';

test('a resident from the earlier app reads the purpose notice once', async ({
  api,
  estate,
  openApp,
  outbox,
}) => {
  const mobile = generateMobile();
  const csv = `id,name,mobile,block,unit,role,doors\nA1,Chua Bee Lian,${mobile},14,#08-03,tenant,`;
  await api
    .createClient(estate.manager)
    .post('/manager/legacy-imports', createFileForm(csv, 'accounts.csv'));
  const page = await openApp(null, { path: '/sign-in' });
  await signInWithCode(page, outbox, mobile);

  await expect(page.getByRole('heading', { name: 'How your data is used' })).toBeVisible();
  await expect(page.getByText('Questions about your data')).toBeVisible();
  await expectAccessible(page);
  const acceptance = page.waitForResponse('**/me/purpose-notice');
  await getButton(page, 'Continue').click();
  await expectHome(page);
  await acceptance;

  const secondPhone = await openApp(null, { path: '/sign-in' });
  await signInWithCode(secondPhone, outbox, mobile);
  await expectHome(secondPhone);
});
