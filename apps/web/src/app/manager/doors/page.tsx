export { DoorsPage as default } from '../../../features/doors/doors-page';

export const metadata = { title: 'Doors' };
