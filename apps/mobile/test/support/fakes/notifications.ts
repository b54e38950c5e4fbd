// TODO
export function createFakeNotifications() {
  return {};
}
