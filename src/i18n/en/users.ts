export const users = {
  statuses: {
    invited: 'Invited',
    active: 'Active',
    deactivated: 'Deactivated',
  },
  roleDescriptions: {
    staff: 'Records checks at their sites',
    manager: 'Also runs schedules, alerts and reports',
    admin: 'Runs every site, user and template',
  },
  list: {
    title: 'Users',
    search: 'Find a name or email',
    you: 'You',
    allSites: 'All sites',
    noSites: 'No sites yet',
    siteCount: '{{count}} sites',
    chooseSite: 'Show users at',
    emptyTitle: 'Nobody here',
    emptyMessage: 'No one matches these filters. Clear one to see more.',
    needsConnection: 'Connect to the internet to see and invite users.',
  },
  editor: {
    inviteTitle: 'Invite someone',
    editTitle: 'Edit user',
    name: 'Full name',
    email: 'Work email',
    fixedEmailHint: 'To use another address, send a new invitation.',
    role: 'Role',
    sites: 'Sites',
    sitesPlaceholder: 'Choose their sites',
    sitesHint: 'They see checks only at the sites you choose.',
    save: 'Save changes',
    saved: '{{name}} saved',
    deactivated: 'This account is deactivated, so it can’t sign in.',
  },
  invitation: {
    send: 'Send invitation',
    resend: 'Resend invitation',
    sent: 'Invitation sent to {{email}}',
    pending:
      'They haven’t signed in yet. If you correct their address, we’ll send a new invitation.',
  },
  deactivation: {
    action: 'Deactivate user',
    title: 'Deactivate {{name}}?',
    message:
      'They’ll be signed out when their device next syncs. The checks they recorded stay in History.',
    ownMessage:
      'You’ll be signed out now, and only another admin can let you back in.',
    confirm: 'Deactivate',
    done: '{{name}} deactivated',
  },
  reactivation: {
    action: 'Reactivate user',
    hint: 'Lets them sign in again',
    done: '{{name}} reactivated',
  },
} as const;
