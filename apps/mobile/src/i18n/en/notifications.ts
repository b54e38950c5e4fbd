export const notifications = {
  channelName: 'Loads and messages',
  buttonWithUnread: 'Notifications, {{count}} unread',
  unread: 'New',
  unreadCount: '{{count}} unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyMessage: 'New loads, changes, messages and certificates are announced here.',
} as const;
