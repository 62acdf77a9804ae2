export { NewPassScreen as default } from '../../../src/features/passes/form/new-pass-screen';
