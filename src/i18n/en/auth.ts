export const auth = {
  tagline: "Know where your team's cash went.",
  email: {
    title: 'Sign in or get started',
    message: 'We will e-mail you a 6-digit code.',
    placeholder: 'name@example.com',
    submit: 'Send code',
  },
  code: {
    title: 'Enter your code',
    message: 'We sent 6 digits to {{email}}',
    label: '6-digit code',
    verifying: 'Checking the code',
    changeEmail: 'Change e-mail',
    resendIn: 'Resend in 0:{{seconds}}',
    resend: 'Resend code',
    resent: 'New code sent. Check your spam folder too.',
  },
  server: {
    missingTitle: 'Connect to your server',
    missingMessage:
      'Rokad needs the address of your server first. Ask whoever set up Rokad for your business.',
    enter: 'Enter server address',
    message:
      'Your records are kept on this server. Use the address from whoever set up Rokad for your business.',
    placeholder: 'https://rokad.example.com',
    submit: 'Check and save',
    unreachable: 'No Rokad server answered at this address. Check it.',
    useDefault: 'Use the default server',
    saved: 'Server address saved',
  },
  create: {
    title: 'Set up your business',
    message: 'Free for 14 days. No card needed.',
    firstMessage: 'Free for 14 days. Here as an employee? See below.',
    adminName: 'Your name (optional)',
    submit: 'Create business',
    created: 'Your business is ready',
  },
  invite: {
    title: 'Expecting an invite?',
    message:
      'You do not need a business of your own. Ask your admin to add {{email}}, or sign out and use the address that got the invite.',
    notFound: 'No invite for this address yet',
  },
  checkAgain: 'Check again',
  access: {
    deactivated: {
      title: 'Your access has ended',
      message:
        'An admin of {{business}} deactivated your account. If this is a mistake, ask them to reactivate it.',
    },
    deletion: {
      title: 'Your data will be deleted',
      message:
        'Your personal data in {{business}} will be deleted by {{date}}. To cancel, ask an admin to reactivate you before then.',
    },
    closing: {
      title: 'This business is closing',
      message:
        'The admin of {{business}} is closing it. All its records, yours included, will be deleted within 30 days.',
    },
    unchanged: 'You still have no access',
    unsentDrafts_one:
      '{{count}} expense was not sent. It stays on this phone, and is sent if your access returns.',
    unsentDrafts_other:
      '{{count}} expenses were not sent. They stay on this phone, and are sent if your access returns.',
  },
};
