name: Feature request
description: Something that would make handling cash easier
labels: [enhancement]
body:
  - type: textarea
    id: problem
    attributes:
      label: What are you trying to do?
      description: Say what kind of business you run, and how you handle this today.
    validations:
      required: true
  - type: textarea
    id: proposal
    attributes:
      label: What would help?
