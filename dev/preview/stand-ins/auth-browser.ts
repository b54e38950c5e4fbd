import type { AuthBrowser } from '@pourpace/mobile/src/device/auth-browser';

// TODO
export const popupAuthBrowser: AuthBrowser = {};
