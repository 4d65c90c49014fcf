export const notifications = {
  markAllRead: 'Mark all read',
  markedAllRead: 'All marked as read',
  unread: 'Unread',
  emptyTitle: 'No notifications yet',
  emptyMessage: {
    admin: 'New expenses and low-cash alerts from your team appear here.',
    employee: 'Cash given to you and reviews of your expenses appear here.',
  },
  emptyAction: 'Go to Home',
  denied: 'Phone alerts are off',
};
