export { ApprovalsPage as default } from '../../../features/residents/approvals-page';

export const metadata = { title: 'Approvals' };
