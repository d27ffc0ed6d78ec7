export { ForgotScreen } from './ForgotScreen';
export { ResetLinkScreen } from './ResetLinkScreen';
export { SignInScreen } from './SignInScreen';
export { SignUpScreen } from './SignUpScreen';
export { VerifyLinkScreen } from './VerifyLinkScreen';
export { VerifyScreen } from './VerifyScreen';
