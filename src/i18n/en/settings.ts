export const settings = {
  sections: {business: 'Business', cash: 'Your cash', phone: 'This phone'},
  language: 'Language',
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  emailAlerts: {
    title: 'E-mail alerts',
    description: 'For alerts that you miss in the app',
  },
  noDrafts: 'None',
  version: 'Rokad {{version}}',
  profile: {
    name: 'Your name',
    nameHint: 'Others in this business see this name.',
    role: 'Role',
    emailHint: {
      admin: 'Another admin or Rokad support can change it.',
      employee: 'Your admin can change it.',
    },
    saved: 'Name saved',
  },
  business: {
    name: 'Business name',
    shortName: 'Name',
    threshold: 'Low-balance alert',
    thresholdHint:
      "You get an alert when an employee's cash falls to this amount. You can set another amount for each person.",
    saved: 'Business saved',
  },
  sites: {
    add: 'Add site',
    edit: 'Edit site',
    name: 'Site name',
    nameHint: 'A place or a job, like Green Park Tower B',
    activeSection: 'In use',
    archivedSection: 'Archived',
    archive: 'Archive',
    archiveHint:
      'An archived site is not offered for new expenses. It stays in your reports.',
    restore: 'Restore',
    saved: 'Site saved',
    archived: 'Site archived',
    restored: 'Site restored',
    emptyTitle: 'No sites yet',
    emptyMessage:
      'Add your sites or jobs. Employees then pick one for an expense, and reports show what each one cost.',
  },
};
