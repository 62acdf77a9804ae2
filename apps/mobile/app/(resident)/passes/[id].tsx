export { PassScreen as default } from '../../../src/features/passes/detail/pass-screen';
