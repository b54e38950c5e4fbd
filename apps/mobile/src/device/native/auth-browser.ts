import type { AuthBrowser } from '../auth-browser';

// TODO
export const systemAuthBrowser: AuthBrowser = {};
