export { EditPostScreen as default } from '../../../../../src/features/community/composer/post-composer';
