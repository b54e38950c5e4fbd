import { SignInScreen } from '../../screens/auth/SignInScreen';
import type { ScreenComponents } from '../routes';

export type SignedOutRoutes = {
  SignIn: undefined;
};

export type AccountRoutes = {
  Account: undefined;
  Setup: undefined;
  Users: undefined;
};

export const signedOutScreens: ScreenComponents<SignedOutRoutes> = { SignIn: SignInScreen };

export const companySetupScreens: Partial<ScreenComponents<{ CompanySetup: undefined }>> = {};

export const accountScreens: Partial<ScreenComponents<AccountRoutes>> = {};
