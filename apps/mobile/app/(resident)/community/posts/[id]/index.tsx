export { PostScreen as default } from '../../../../../src/features/community/posts/post-screen';
