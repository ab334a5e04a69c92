import { displaySlice } from './displaySlice';
import ChangePasswordScreen from './screens/ChangePasswordScreen';
import LegalScreen from './screens/LegalScreen';
import RequestResetScreen from './screens/RequestResetScreen';
import ResetPasswordScreen from './screens/ResetPasswordScreen';
import SignInScreen from './screens/SignInScreen';
import { sessionSlice } from './sessionSlice';

export const auth = {
  slices: [sessionSlice, displaySlice],
  signedOutScreens: {
    SignIn: SignInScreen,
    RequestReset: RequestResetScreen,
    ResetPassword: ResetPasswordScreen,
    Legal: LegalScreen,
  },
  screens: { ChangePassword: ChangePasswordScreen, Legal: LegalScreen },
};
