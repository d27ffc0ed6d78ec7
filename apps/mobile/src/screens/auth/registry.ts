import type { ComponentType } from 'react';
import type { ScreenName, ScreenProps } from '../../navigation/params';
import { JoinLinkScreen } from './JoinLinkScreen';
import { WelcomeScreen } from './WelcomeScreen';
import { lazyScreen } from './lazy-screen';

export type Screens = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

export const mailLinkScreens: Screens = {
  VerifyLink: lazyScreen((forms) => forms.VerifyLinkScreen),
  ResetLink: lazyScreen((forms) => forms.ResetLinkScreen),
};

// Each stack opens on its first screen.
export const signedOutScreens: Screens = {
  Welcome: WelcomeScreen,
  SignUp: lazyScreen((forms) => forms.SignUpScreen),
  SignIn: lazyScreen((forms) => forms.SignInScreen),
  Verify: lazyScreen((forms) => forms.VerifyScreen),
  Forgot: lazyScreen((forms) => forms.ForgotScreen),
  JoinLink: JoinLinkScreen,
  ...mailLinkScreens,
};
