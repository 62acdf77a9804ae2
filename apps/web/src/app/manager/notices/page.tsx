export { NoticesPage as default } from '../../../features/notices/notices-page';

export const metadata = { title: 'Notices' };
