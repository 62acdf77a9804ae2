export { LegacyAccountsPage as default } from '../../../features/imports/legacy-accounts-page';

export const metadata = { title: 'Earlier-app accounts' };
