export { PassesScreen as default } from '../../../src/features/passes/list/passes-screen';
