export const more = {
  title: 'More',
  roles: { staff: 'Kitchen staff', manager: 'Manager', admin: 'Admin' },
  sections: {
    kitchen: 'Kitchen',
    organisation: 'Organisation',
    device: 'This device',
  },
  ClosedDays: { title: 'Closed days', subtitle: 'Holidays and training days' },
  KitchenTeam: {
    title: 'Kitchen team',
    subtitle: 'Who records on the shared tablet',
  },
  Reports: {
    title: 'Reports',
    subtitle: 'For inspections, and by email',
  },
  Schedules: { title: 'Schedules', subtitle: 'When each check is due' },
  Templates: { title: 'Templates', subtitle: 'What to check, and what passes' },
  ServiceTimes: {
    title: 'Service times',
    subtitle: 'When each kitchen serves meals',
  },
  UsersAndSites: {
    title: 'Users & sites',
    subtitle: 'Invite people and add kitchens',
  },
  Organisation: {
    title: 'Organisation settings',
    subtitle: 'Name and single sign-on',
  },
  Settings: { title: 'Settings', subtitle: 'Reminders, sync and signing out' },
} as const;
