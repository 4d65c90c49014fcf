export const alerts = {
  channelName: 'Expenses and cash',
  bodyWithReason: '{{body}}. Reason: {{reason}}',
  titles: {
    expense_submitted: 'New expense',
    expense_updated: 'Expense changed',
    expense_approved: 'Expense approved',
    expense_rejected: 'Expense rejected',
    expense_reopened: 'Expense reopened',
    expense_withdrawn: 'Expense withdrawn',
    low_balance: 'Low balance',
    own_low_balance: 'Your cash is running low',
    negative_balance: 'Low balance',
    own_negative_balance: 'Your cash has run out',
    cash_assigned: 'Cash given',
    cash_returned: 'Cash taken back',
    cash_corrected: 'Cash amount corrected',
    cash_requested: 'Request for cash',
    cash_request_declined: 'Request declined',
    deletion_requested: 'Data deletion requested',
  },
  bodies: {
    expense_submitted: '{{member}} spent {{amount}} on {{category}}',
    expense_updated:
      '{{member}} changed an expense: now {{amount}} for {{category}}',
    expense_approved: '{{actor}} approved your {{amount}} for {{category}}',
    expense_rejected: '{{actor}} rejected your {{amount}} for {{category}}',
    expense_reopened:
      '{{actor}} will review your {{amount}} for {{category}} again',
    expense_withdrawn:
      '{{member}} withdrew the {{amount}} expense for {{category}}',
    low_balance: '{{member}} has {{amount}} left',
    own_low_balance: 'You have {{amount}} left',
    negative_balance: 'The business owes {{member}} {{amount}}',
    own_negative_balance: 'The business owes you {{amount}}',
    cash_assigned: '{{actor}} gave you {{amount}}',
    cash_returned: '{{actor}} took back {{amount}} from you',
    cash_corrected: '{{actor}} corrected a cash amount to {{amount}}',
    cash_requested: '{{member}} asked for {{amount}}',
    cash_request_declined: '{{actor}} declined your request for {{amount}}',
    deletion_requested:
      '{{member}} asked for their data to be deleted. Download any bills you need within 30 days.',
  },
};
