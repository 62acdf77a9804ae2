export { AuditPage as default } from '../../../features/logs/log-pages';

export const metadata = { title: 'Audit log' };
