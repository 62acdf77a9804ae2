export { ModerationPage as default } from '../../../features/moderation/moderation-page';

export const metadata = { title: 'Moderation' };
