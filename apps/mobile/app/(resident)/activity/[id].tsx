export { ActivityDetailScreen as default } from '../../../src/features/activity/activity-detail-screen';
