// TODO
export function createFakeMap() {
  return {};
}
