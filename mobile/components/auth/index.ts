export { SignInFootnote } from './SignInFootnote';
export { SignOutBanner } from './SignOutBanner';
export { Welcome, WelcomeBackdrop } from './Welcome';
