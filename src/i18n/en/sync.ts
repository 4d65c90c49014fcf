export const sync = {
  status: {failed: 'Not sent', refused: 'Needs a change'},
  retryUpload: 'Retry upload',
  discard: {
    title: 'Discard this expense?',
    message:
      'This {{amount}} expense has not been sent. It will be deleted from this phone, with its photos.',
    success: 'Expense discarded',
  },
  unsent_one: '{{count}} expense could not be sent',
  unsent_other: '{{count}} expenses could not be sent',
  summary_one: '{{count}} expense · {{amount}}',
  summary_other: '{{count}} expenses · {{amount}}',
  explanation: 'Saved on this phone. Your admin sees them once they are sent.',
  offline: 'You are offline. These are sent as soon as you are back online.',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  uploading: 'Sending now…',
  unanswered:
    'This may already have reached your admin, so it cannot be changed until the app has checked.',
  unreadable_one:
    '{{count}} saved expense cannot be opened. It is still on this phone. Update the app, or add it again.',
  unreadable_other:
    '{{count}} saved expenses cannot be opened. They are still on this phone. Update the app, or add them again.',
  emptyTitle: 'Nothing is waiting',
  emptyMessage: 'Expenses that you add without internet wait here.',
};
