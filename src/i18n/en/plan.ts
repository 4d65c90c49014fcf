export const plan = {
  trial: {
    title: 'Free trial',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
  },
  active: {
    screenTitle: 'Your plan',
    title: 'Plan active',
    until: 'Paid until {{date}}',
  },
  expired: {
    trialTitle: 'Your free trial has ended',
    planTitle: 'Your plan has ended',
    admin: 'You can still read and export everything.',
    employee: 'You can still add expenses.',
    continue: 'Continue to my records',
  },
  benefits: {
    title: 'With a plan you can',
    team: 'Add employees and admins',
    cash: 'Assign cash to your team',
    review: 'Approve or reject expenses',
  },
  price: {month: '{{price}} a month', year: '{{price}} a year'},
  renewal: {month: 'Renews every month', year: 'Renews every year'},
  subscribe: 'Subscribe',
  offline: 'Go online to subscribe',
  details: 'Details',
  notNow: 'Not now',
  restore: 'Restore purchase',
  storeTerms:
    "One plan covers the whole business. A store plan renews until you cancel it in your phone's store account.",
  activated: 'Your plan is active',
  unverified: {
    title: 'Your payment is not confirmed yet',
    message:
      'Do not pay again. Tap Confirm payment now, or Restore purchase when you come back later.',
    action: 'Confirm payment',
  },
  contact: {
    title: 'Write to us to subscribe',
    extendTitle: 'Write to us to extend your plan',
    message: 'You cannot pay inside this app. We will set up your plan.',
    helpTitle: 'Still not working?',
    helpMessage: 'Send us the receipt from the store.',
    write: 'Write an e-mail',
    subject: 'Rokad plan for {{name}} ({{id}})',
    noMailApp: 'No e-mail app opened. Write to {{email}}',
  },
  errors: {
    products: 'The store did not send the plans. Try again.',
    purchase:
      'The purchase did not go through. Try again, or tap Restore purchase if you were charged.',
    restore: 'Could not reach the store. Try again.',
    nothingToRestore: 'This store account has no Rokad purchase.',
  },
};
