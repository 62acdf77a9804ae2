export { MyListingsScreen as default } from '../../../../src/features/community/membership/collection-screens';
