export { DashboardPage as default } from '../../features/dashboard/dashboard-page';

export const metadata = { title: 'Dashboard' };
