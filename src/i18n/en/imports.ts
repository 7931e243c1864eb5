export const imports = {
  open: 'Import',
  sites: {
    title: 'Import sites',
    heading: 'Add all your schools at once',
    message:
      'Choose a CSV file, or a filtered download from Get Information About Schools. You’ll see a preview before anything changes.',
    format:
      'One row for each site, under the heading “name”. Add a “reference” column, such as the URN, to tell apart schools that share a name, and “timezone” for sites outside the UK.',
    doneMessage:
      'To give new sites their checks, set up one kitchen and copy its schedules to the rest.',
  },
  users: {
    title: 'Import people',
    heading: 'Invite everyone at once',
    message:
      'Choose a CSV file. You’ll see a preview before anyone is emailed.',
    format:
      'One row for each person, under the headings “name”, “email”, “role” and “sites”. The role is staff, manager or admin. List sites by name or reference, separated by semicolons.',
    doneMessage: 'Anyone new is being emailed an invitation.',
  },
  closures: {
    title: 'Import term dates',
    heading: 'Add a year’s holidays at once',
    message:
      'Choose a calendar file from your council or school. You’ll pick which events close which kitchens.',
    format:
      'An iCalendar (.ics) file with one event for each holiday or training day.',
    doneMessage: 'Nothing will count as missed on those days.',
  },
  formatTitle: 'What the file needs',
  limits: 'Up to 5,000 rows and 10 MB.',
  getExample: 'Get an example file',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Change file',
  confirm: 'Import',
  fileErrors: {
    empty_file: 'That file has no rows to import.',
    workbook_file:
      'That’s a workbook. In your spreadsheet app choose Save As, then CSV.',
    unknown_encoding: 'That file isn’t text we can read. Save it as CSV UTF-8.',
    missing_columns: 'We can’t find these headings: {{columns}}.',
    duplicate_columns: 'These headings appear twice: {{columns}}.',
    unclosed_quote: 'Row {{rowNumber}} has a quotation mark that isn’t closed.',
    extra_cells:
      'Row {{rowNumber}} has more cells than there are headings. Put quotation marks round any name with a comma.',
    row_too_long:
      'Row {{rowNumber}} is far too long. Shorten it, or check that this is the right file.',
    too_many_rows: 'That file has more than 5,000 rows. Filter or split it.',
    payload_too_large: 'That file is larger than 10 MB. Filter or split it.',
    invalid_calendar: 'That isn’t a complete iCalendar (.ics) file.',
  },
  columns: {
    name: 'Name',
    reference: 'Reference',
    timezone: 'Time zone',
    email: 'Email',
    role: 'Role',
    sites: 'Sites',
  },
  statuses: {
    refused: 'To fix',
    created: 'New',
    updated: 'Changed',
    skipped: 'Left out',
    unchanged: 'No change',
  },
  skipReasons: {
    closed_school: 'The register lists this school as closed.',
    total_row: 'This is a total, not a school.',
    deactivated: 'Deactivated in Trivet, so left as it is.',
  },
  row: 'Row {{rowNumber}}',
  cell: '{{column}}: {{value}}',
  change: '{{before}} → {{after}}',
  noName: 'No name',
  refused_one: '1 row needs fixing.',
  refused_other: '{{count}} rows need fixing.',
  refusedMessage:
    'Nothing has been imported. Correct the file, then choose it again.',
  previewMessage: 'Nothing changes until you tap Import.',
  invitations_one: '1 person will be emailed an invitation.',
  invitations_other: '{{count}} people will be emailed an invitation.',
  upToDate: 'Everything in this file is already in Trivet.',
  doneTitle: 'Import finished',
  calendar: {
    events: 'Closed on',
    omitted:
      'These events repeat, or have no usable name or dates, so add them by hand: {{names}}.',
    noEventsTitle: 'No dates to come',
    noEventsMessage: 'This calendar has no events from today onwards.',
    confirm_zero: 'Tick at least one event',
    confirm_one: 'Import 1 event',
    confirm_other: 'Import {{count}} events',
    tooMany:
      'That’s too many at once. Import up to 200 events, and 20,000 across all kitchens.',
    created: 'Added across all kitchens',
    unchanged: 'Already there',
  },
} as const;
