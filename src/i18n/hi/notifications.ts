import type {notifications as english} from '../en/notifications';

export const notifications: typeof english = {
  markAllRead: 'सब पढ़ लीं',
  markedAllRead: 'अब कोई नई सूचना नहीं है',
  unread: 'नई',
  emptyTitle: 'अभी कोई सूचना नहीं',
  emptyMessage: {
    admin: 'टीम के खर्च करने या कैश कम होने की सूचना यहाँ मिलेगी।',
    employee: 'कैश मिलने या खर्च की जाँच होने की सूचना यहाँ मिलेगी।',
  },
  emptyAction: 'होम पर जाएँ',
  denied: 'फ़ोन की सूचनाएँ बंद हैं',
};
