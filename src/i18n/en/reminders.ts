export const reminders = {
  checkTitle_one: '{{name}} is due at {{time}}',
  checkTitle_other: '{{count}} checks are due at {{time}}',
  recheckName: '{{name}} re-check',
  coolingTitle: '{{dish}} needs a reading by {{time}}',
  coolingBody: 'It should have cooled to {{limit}} °C or below.',
  deniedTitle: 'Notifications are off.',
  deniedMessage: 'Turn them on to be reminded before each check.',
  inexactTitle: 'Reminders may be late.',
  inexactMessage: 'Allow “Alarms & reminders” to get them on time.',
} as const;
