export { PassesPage as default } from '../../../features/passes/passes-page';

export const metadata = { title: 'Passes' };
