import type {alerts as english} from '../en/alerts';

export const alerts: typeof english = {
  channelName: 'खर्च और कैश',
  bodyWithReason: '{{body}}। वजह: {{reason}}',
  titles: {
    expense_submitted: 'नया खर्च',
    expense_updated: 'खर्च बदला गया',
    expense_approved: 'खर्च मंज़ूर हुआ',
    expense_rejected: 'खर्च नामंज़ूर हुआ',
    expense_reopened: 'खर्च फिर जाँच में',
    expense_withdrawn: 'खर्च वापस लिया गया',
    low_balance: 'कैश कम है',
    own_low_balance: 'आपका कैश कम है',
    negative_balance: 'कैश कम है',
    own_negative_balance: 'आपका कैश खत्म हो गया',
    cash_assigned: 'कैश दिया गया',
    cash_returned: 'कैश वापस लिया गया',
    cash_corrected: 'कैश की रकम सुधारी गई',
    cash_requested: 'कैश की माँग',
    cash_request_declined: 'माँग नामंज़ूर हुई',
    deletion_requested: 'डेटा मिटाने का अनुरोध',
  },
  bodies: {
    expense_submitted: '{{member}} ने {{category}} पर {{amount}} खर्च किए',
    expense_updated: '{{member}} ने खर्च बदला: अब {{category}} के {{amount}}',
    expense_approved: '{{actor}} ने {{category}} के आपके {{amount}} मंज़ूर किए',
    expense_rejected: '{{actor}} ने {{category}} के आपके {{amount}} नामंज़ूर किए',
    expense_reopened: '{{actor}} ने {{category}} के आपके {{amount}} फिर जाँच में डाले',
    expense_withdrawn:
      '{{member}} ने {{category}} का {{amount}} का खर्च वापस लिया',
    low_balance: '{{member}} के पास {{amount}} बचे हैं',
    own_low_balance: 'आपके पास {{amount}} बचे हैं',
    negative_balance: 'बिज़नेस को {{member}} के {{amount}} देने हैं',
    own_negative_balance: 'बिज़नेस को आपके {{amount}} देने हैं',
    cash_assigned: '{{actor}} ने आपको {{amount}} दिए',
    cash_returned: '{{actor}} ने आपसे {{amount}} वापस लिए',
    cash_corrected: '{{actor}} ने कैश की रकम सुधारकर {{amount}} की',
    cash_requested: '{{member}} ने {{amount}} माँगे',
    cash_request_declined: '{{actor}} ने आपकी {{amount}} की माँग नामंज़ूर की',
    deletion_requested:
      '{{member}} ने अपना डेटा मिटाने को कहा है। ज़रूरी बिल 30 दिन के अंदर डाउनलोड कर लें।',
  },
};
