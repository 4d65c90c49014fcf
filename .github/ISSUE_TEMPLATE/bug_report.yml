name: Bug report
description: Something in the app or the server does not work
labels: [bug]
body:
  - type: markdown
    attributes:
      value: Leave out sign-in codes, real names, e-mail addresses and bill photos.
  - type: textarea
    id: steps
    attributes:
      label: What did you do?
      placeholder: 1. Open Add expense. 2. Enter ₹250. 3. Tap Submit.
    validations:
      required: true
  - type: textarea
    id: result
    attributes:
      label: What happened, and what did you expect?
      description: For a wrong balance or total, give the amounts and their dates.
    validations:
      required: true
  - type: dropdown
    id: role
    attributes:
      label: Your role
      options: [Employee, Admin, Server operator]
  - type: input
    id: version
    attributes:
      label: App version
      description: Shown at the bottom of Settings.
  - type: input
    id: device
    attributes:
      label: Phone, system version and app language
      placeholder: Redmi 12, Android 14, Hindi
