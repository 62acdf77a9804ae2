export { PosterPage as default } from '../../../features/poster/poster-page';

export const metadata = { title: 'Registration poster' };
