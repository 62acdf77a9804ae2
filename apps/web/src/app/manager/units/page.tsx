export { UnitsPage as default } from '../../../features/units/units-page';

export const metadata = { title: 'Units' };
