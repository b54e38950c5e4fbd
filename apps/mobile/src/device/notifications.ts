// TODO
export type NotificationService = object;
