export { PendingScreen as default } from '../../src/features/auth/pending-screen';
