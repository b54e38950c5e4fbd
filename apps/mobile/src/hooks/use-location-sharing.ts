// TODO
export function useLocationSharing(): void {}
