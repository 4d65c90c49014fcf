export const calendar = {
  given: 'Given {{amount}}',
  returned: 'Returned {{amount}}',
  spent: 'Spent {{amount}}',
  hasRecords: 'Has records',
  addExpense: 'Add expense on {{date}}',
  offline: 'You are offline. Connect to the internet to see these dates.',
  empty: {
    title: 'Nothing on this day',
    admin: 'Choose a day with figures to see its cash and expenses.',
    employee: 'Spent something on this day? Tap Add.',
  },
};
