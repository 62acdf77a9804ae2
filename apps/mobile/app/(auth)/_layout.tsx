export { AuthLayout as default } from '../../src/features/navigation/auth-layout';
