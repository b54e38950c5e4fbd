// TODO
export function createFakeAuthBrowser() {
  return {};
}
