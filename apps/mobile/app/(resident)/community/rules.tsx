export { RulesScreen as default } from '../../../src/features/community/membership/rules-screen';
