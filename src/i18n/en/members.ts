export const members = {
  home: {
    totalCashOut: 'Total cash out',
    withStaff: 'With staff',
    owedToStaff: 'You owe staff',
    toReview: 'To review',
    trial: 'Trial',
    plan: 'Plan',
    planStatus: {active: 'Active', expired: 'Ended'},
    review_one: '{{count}} expense to review',
    review_other: '{{count}} expenses to review',
    oldestPending: 'oldest from {{date}}',
    employees: 'Employees',
    emptyTitle: 'Add your first employee',
    emptyMessage:
      'They get an invite by e-mail. Then hand them cash and see every bill here.',
    search: 'Search employees',
    clearSearch: 'Clear search',
    noMatchTitle: 'Nobody has that name',
    noMatchMessage: 'Check the spelling, or type less of the name.',
    expiredMessage: 'You can still see and export everything.',
    closingTitle: 'This business is being closed',
    closingMessage: 'You can only see and export its records.',
    closingDetails: 'Details',
  },
  status: {
    low: 'Low',
    notJoined: 'Not joined',
    deactivated: 'Deactivated',
    formerEmployee: 'Former employee',
    formerAdmin: 'Former admin',
    erased: 'Data deleted',
    you: 'You',
    askedFor: 'Asked for {{amount}}',
    invited: 'Invited {{date}}',
    pending: '{{pendingCount}} pending',
    nothingPending: 'Nothing pending',
  },
  form: {
    add: {employee: 'Add employee', admin: 'Add admin'},
    edit: {employee: 'Edit employee', admin: 'Edit admin'},
    emailHint: 'They sign in with this address.',
    ownEmailHint: 'You cannot change your own e-mail address.',
    phone: 'Phone (optional)',
    threshold: 'Low-balance alert (optional)',
    thresholdDefault: 'Leave blank to use the business setting, {{amount}}.',
    thresholdOwn: 'You both get an alert at {{amount}} or less.',
    adminPowers:
      'An admin can do everything you can: give cash, review expenses and export. Admins hold no cash.',
    saveAndInvite: 'Save and invite',
    added: '{{name}} is added and invited',
    saved: 'Changes saved',
    emailChangeTitle: 'Change the e-mail address?',
    emailChangeMessage: {
      employee:
        '{{email}} loses access at once. Expenses that are still waiting to sync on their phone will not arrive, so ask them to open Rokad online first.',
      admin:
        '{{email}} loses access at once. They sign in again with the new address.',
    },
    emailChangeConfirm: 'Change e-mail',
    delete: {employee: 'Delete employee', admin: 'Delete admin'},
    deleteTitle: 'Delete {{name}}?',
    deleteMessage:
      'They have no records, so no total changes. You can add them again later.',
    deleted: '{{name}} is deleted',
  },
  detail: {
    balance: 'Balance',
    alertAt: 'Alert at {{amount}} or less',
    owed: 'The business owes {{name}} {{amount}}',
    statement: '{{month}} statement',
    given: 'Given',
    returned: 'Returned',
    emptyTitle: 'No cash or expenses yet',
    emptyMessage: 'The cash you give and the bills they add will show here.',
    erased:
      "This person's data was deleted. The amounts stay, so your totals are unchanged.",
  },
  request: {
    give: 'Give cash',
    decline: 'Decline',
    declineTitle: 'Decline the request for {{amount}}?',
    declineMessage: '{{name}} is told, and can ask again.',
    declined: 'Request declined',
  },
  invite: {
    message: 'They join by signing in to Rokad with {{email}}.',
    resend: 'Resend',
    resent: 'Invite sent again',
    share: 'Share invite',
    shareText:
      '{{name}}, you are invited to join {{business}} on Rokad. Install the Rokad app and sign in with {{email}}.',
  },
  access: {
    deactivate: 'Deactivate',
    deactivateTitle: 'Deactivate {{name}}?',
    deactivateMessage:
      'They lose access at once. Their records stay, and you can reactivate them later.',
    deactivateSelfMessage:
      'You lose access at once. Only another admin can reactivate you.',
    holdsCash:
      'They still hold {{amount}}. Use "Take cash back" when they return it.',
    isOwed: 'The business still owes them {{amount}}.',
    deactivated: '{{name}} is deactivated',
    reactivate: 'Reactivate',
    reactivateTitle: 'Reactivate {{name}}?',
    reactivateMessage: 'They can use Rokad for this business again.',
    cancelsDeletion: 'This cancels their request to delete their data.',
    reactivated: '{{name}} is active again',
    lastAdmin:
      'You are the only admin who has signed in, so you cannot be deactivated.',
  },
  deletion: {
    title: 'Asked to delete their data',
    message:
      'Their name, notes and bill photos will be deleted by {{date}}. The amounts stay.',
  },
  admins: {
    explanation: 'Every admin can give cash, review expenses and export.',
  },
};
