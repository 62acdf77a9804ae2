export { ResidentsPage as default } from '../../../features/residents/residents-page';

export const metadata = { title: 'Residents' };
