export const more = {
  title: 'More',
  roles: { staff: 'Kitchen staff', manager: 'Manager', admin: 'Admin' },
  sections: {
    kitchen: 'Kitchen',
    organisation: 'Organisation',
    device: 'This device',
  },
  Settings: { title: 'Settings', subtitle: 'Reminders, sync and signing out' },
} as const;
