import type { LinkingOptions } from '@react-navigation/native';
import type { AppRoutes } from './routes';

// TODO
export const linking: LinkingOptions<AppRoutes> | undefined = undefined;
