export { NotFoundScreen as default } from '../src/features/navigation/failure-screens';
