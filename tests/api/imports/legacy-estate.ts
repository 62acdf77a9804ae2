import { doors } from '@serambi/api/modules/doors/doors.tables';
import { generateMobile } from '../../../dev/fixtures/accounts';
import { createFileForm } from '../../support/http-client';

/** An estate with a Gym door that no unit has, and one account's row for its import file. */
export async function createLegacyEstate(api) {
  const estate = await api.createEstate();
  const client = api.createClient(estate.manager);
  await api.db.insert(doors).values({
    estateId: estate.estateId,
    name: 'Gym',
    kind: 'door',
    isPerimeter: false,
    isVisitorAccessible: false,
    createdAt: api.clock.now(),
  });
  const account = {
    id: 'A1',
    name: 'Chua Bee Lian',
    mobile: generateMobile(),
    block: '14',
    unit: '#08-03',
    role: 'Tenant',
    doors: 'Main gate; gym',
  };
  const importFile = async (content, query = '') =>
    (await client.post(`/manager/legacy-imports${query}`, createFileForm(content, 'accounts.csv')))
      .body;
  /** Each of `rows` overrides fields of `account`. */
  function importAccounts(rows = [{}], query = '') {
    const lines = [
      Object.keys(account),
      ...rows.map((row) => Object.values({ ...account, ...row })),
    ];
    return importFile(lines.join('\n'), query);
  }
  const listAccounts = async (query = '') =>
    (await client.get(`/manager/legacy-accounts${query}`)).body.items;
  return { ...estate, client, mobile: account.mobile, importAccounts, importFile, listAccounts };
}
