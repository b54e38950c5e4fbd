import type { AccountCodePurpose } from '@pourpace/shared/schemas/auth';
import type { Role } from '@pourpace/shared/schemas/users';
import { AccountCodeScreen } from '../../screens/admin/AccountCodeScreen';
import { CompanySettingsScreen } from '../../screens/admin/CompanySettingsScreen';
import { CompanySetupScreen } from '../../screens/admin/CompanySetupScreen';
import { InviteUserScreen } from '../../screens/admin/InviteUserScreen';
import { SetupScreen } from '../../screens/admin/SetupScreen';
import { UserEditorScreen } from '../../screens/admin/UserEditorScreen';
import { UsersScreen } from '../../screens/admin/UsersScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { InvitationScreen } from '../../screens/auth/InvitationScreen';
import { NoCompanyAccessScreen } from '../../screens/auth/NoCompanyAccessScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { AccountScreen } from '../../screens/common/AccountScreen';
import { ChangeNameScreen } from '../../screens/common/ChangeNameScreen';
import { ChangePasswordScreen } from '../../screens/common/ChangePasswordScreen';
import type { ScreenComponents } from '../routes';

export type SignedOutRoutes = {
  SignIn: undefined;
  Invitation: { code?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  /** `email` is the address to which a code has just been requested. */
  ResetPassword: { code?: string; email?: string } | undefined;
  NoCompanyAccess: undefined;
};

export type AccountRoutes = {
  Account: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  CompanySetup: undefined;
  CompanySettings: undefined;
  Setup: undefined;
  Users: undefined;
  InviteUser: { role: Role | null } | undefined;
  UserEditor: { userId: string };
  AccountCode: { purpose: AccountCodePurpose; code: string; name: string; email: string };
};

const signInScreens = {
  SignIn: SignInScreen,
  Invitation: InvitationScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
};

export const signedOutScreens: ScreenComponents<SignedOutRoutes> = {
  ...signInScreens,
  NoCompanyAccess: NoCompanyAccessScreen,
};

/** The signed-out screens, starting on "No company access". */
export const accessLostScreens: ScreenComponents<SignedOutRoutes> = {
  NoCompanyAccess: NoCompanyAccessScreen,
  ...signInScreens,
};

export const companySetupScreens = { CompanySetup: CompanySetupScreen };

export const accountScreens: ScreenComponents<AccountRoutes> = {
  Account: AccountScreen,
  ChangeName: ChangeNameScreen,
  ChangePassword: ChangePasswordScreen,
  // Stays mounted when the company comes into existence, so that it can open Plants.
  CompanySetup: CompanySetupScreen,
  CompanySettings: CompanySettingsScreen,
  Setup: SetupScreen,
  Users: UsersScreen,
  InviteUser: InviteUserScreen,
  UserEditor: UserEditorScreen,
  AccountCode: AccountCodeScreen,
};
