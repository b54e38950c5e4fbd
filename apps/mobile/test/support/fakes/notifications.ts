export function createFakeNotifications() {
  const tapListeners = new Set();
  return {
    requestPushToken: jest.fn(async () => null),
    showNotification: jest.fn(async () => undefined),
    dismissNotifications: jest.fn(async () => undefined),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapNotification: (subject) => tapListeners.forEach((listener) => listener(subject)),
  };
}
