export { SignInPage as default } from '../../features/auth/sign-in-page';

export const metadata = { title: 'Sign in' };
