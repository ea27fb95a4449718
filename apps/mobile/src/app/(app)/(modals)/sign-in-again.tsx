export { SignInAgainScreen as default } from '../../../features/auth/sign-in-again-screen';
