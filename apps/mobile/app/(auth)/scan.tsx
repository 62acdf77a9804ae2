export { ScanScreen as default } from '../../src/features/auth/scan-screen';
