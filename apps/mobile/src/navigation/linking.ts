import { APP_LINK_PATHS, APP_LINK_PREFIX } from '@pourpace/shared/schemas/auth';
import type { LinkingOptions } from '@react-navigation/native';
import type { AppRoutes } from './routes';

/** The links in invitation and reset mails. Their `code` query parameter becomes the route's parameter. */
export const signedOutLinking: LinkingOptions<AppRoutes> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    initialRouteName: 'SignIn',
    screens: { SignIn: '', Invitation: APP_LINK_PATHS.invitation, ResetPassword: APP_LINK_PATHS.password_reset },
  },
};
