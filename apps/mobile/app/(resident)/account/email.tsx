export { EmailScreen as default } from '../../../src/features/account/email-screen';
