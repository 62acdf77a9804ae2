import { buildClients } from './client-builds';

export default async function prepareClients() {
  if (!process.env.E2E_DEV_PORT) await buildClients();
}
