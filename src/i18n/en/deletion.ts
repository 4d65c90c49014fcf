export const deletion = {
  account: {
    title: 'Delete your account',
    summary:
      'Your Rokad account is deleted within 30 days. You can cancel until then.',
    due: 'Your account will be deleted by {{date}}',
    meanwhile: 'You can cancel until it is deleted.',
  },
  member: {
    title: 'Delete your personal data',
    summary:
      'You lose access to {{business}} at once, and your data is deleted within 30 days. The admins are told, and can download your bills until then.',
    due: 'Your data will be deleted by {{date}}',
    meanwhile: 'To cancel, ask an admin to reactivate you before then.',
  },
  business: {
    title: 'This closes your business',
    summary:
      'You are the last admin of {{business}}. Your team loses access at once, and all its data is deleted within 30 days. Until then you can read, export and cancel.',
    due: 'This business will be deleted by {{date}}',
    meanwhile:
      'Your team has no access. Until it is deleted you can read, export and cancel.',
    typeName: 'To confirm, type "{{business}}".',
    submit: 'Close business',
  },
  removed: {
    title: 'What is deleted',
    account: 'Your account and e-mail address',
    contact: 'Your name, e-mail address and phone number',
    photos: 'Your bill photos and notes',
    records: 'All cash records, expenses and bill photos',
    people: "Everyone's details in this business",
    accountIfUnused: 'Your account, unless you are in another business',
  },
  kept: {
    title: 'What stays',
    amounts:
      'Amounts and dates, under "Former employee", so that the totals stay right',
    exports: 'Files that you have already downloaded',
    otherBusinesses: 'Your data in any other business',
  },
  warnings: {
    held: 'You still hold {{amount}}. Return it to your admin first.',
    owed: 'The business owes you {{amount}}. Collect it first.',
    teamHolds: 'Your team still holds {{amount}}.',
    teamOwed: 'You still owe your team {{amount}}.',
    drafts_one:
      '{{count}} expense on this phone has not been sent. It cannot be sent after this.',
    drafts_other:
      '{{count}} expenses on this phone have not been sent. They cannot be sent after this.',
    subscription:
      'Closing does not stop store payments. If you subscribed in the store, cancel there too.',
  },
  export: {
    title: 'Keep a copy first',
    message:
      'Download the spreadsheet and the bill photos from Reports. They cannot be brought back later.',
    action: 'Open Reports',
  },
  submit: 'Request deletion',
  confirmTitle: 'Delete your data?',
  confirmAction: 'Delete my data',
  requested: 'Deletion requested',
  openRequest: 'Your deletion request',
  view: 'View',
  cancel: 'Cancel deletion',
  cancelled: 'Deletion cancelled',
};
