// TODO
export type AuthBrowser = object;
