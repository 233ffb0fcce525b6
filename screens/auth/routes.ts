import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
};
