export { LogsPage as default } from '../../../features/logs/log-pages';

export const metadata = { title: 'Logs' };
