export { ApplicationScreen as default } from '../../src/features/auth/application-screen';
