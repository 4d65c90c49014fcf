import type {calendar as english} from '../en/calendar';

export const calendar: typeof english = {
  given: 'दिया गया {{amount}}',
  returned: 'लौटाया {{amount}}',
  spent: 'खर्च {{amount}}',
  hasRecords: 'इस दिन कुछ दर्ज है',
  addExpense: '{{date}} का खर्च जोड़ें',
  offline: 'इंटरनेट नहीं है। ये तारीखें इंटरनेट आने पर दिखेंगी।',
  empty: {
    title: 'इस दिन कुछ दर्ज नहीं है',
    admin: 'कैश और खर्च देखने के लिए रकम वाला दिन चुनें।',
    employee: 'इस दिन कुछ खर्च किया था? “जोड़ें” दबाएँ।',
  },
};
