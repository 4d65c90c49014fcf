export const notifications = {
  markAllRead: 'Mark all read',
  markedAllRead: 'All marked as read',
  unread: 'Unread',
  emptyTitle: 'No notifications yet',
  emptyMessage: {
    admin: 'You are told here when your team spends or runs low on cash.',
    employee: 'You are told here when you get cash or an expense is reviewed.',
  },
  emptyAction: 'Go to Home',
  denied: 'Phone notifications are off',
};
