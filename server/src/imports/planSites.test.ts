import type { Site } from '@trivet/domain';
import { buildSite, createId } from '../../../__tests__/support/builders';
import { planSites, SITE_IMPORT_COLUMNS } from './planSites';
import { readCsv } from './readCsv';

function planFile(text: string, storedSites: Partial<Site>[] = []) {
  const sites = storedSites.map(site =>
    buildSite({ id: createId(), name: 'Oak', ...site }),
  );
  return planSites(
    readCsv(Buffer.from(text), SITE_IMPORT_COLUMNS),
    sites,
    createId(),
  );
}

it.each<[string, string, Partial<Site>[], string[]]>([
  [
    'keeps schools that share a name distinct',
    'Oak,1\nOak,2',
    [],
    ['created', 'created'],
  ],
  [
    'creates a namesake that has another reference',
    'Oak,2',
    [{ externalId: '1' }],
    ['created'],
  ],
  [
    'renames the site that has the reference',
    'Elm,1',
    [{ externalId: '1' }],
    ['updated'],
  ],
  [
    'adds a reference to the site that has the name',
    'Oak,1',
    [{}],
    ['updated'],
  ],
  [
    'keeps stored values for blank cells',
    'Oak,',
    [{ externalId: '1', timezone: 'Europe/Dublin' }],
    ['unchanged'],
  ],
  ['skips a total row', 'Oak,1\nTotal,1', [], ['created', 'skipped']],
  [
    'skips a deactivated site',
    'Elm,1',
    [{ externalId: '1', active: false }],
    ['skipped'],
  ],
])('%s', (_behaviour, rows, storedSites, expectedStatuses) => {
  const plans = planFile(`name,reference\n${rows}`, storedSites);

  expect(plans.map(plan => plan.row.status)).toEqual(expectedStatuses);
});

it.each<[string, string, Partial<Site>[], string, string]>([
  [
    'a name that two sites have',
    'Oak,',
    [{ externalId: '1' }, { externalId: '2' }],
    'name',
    'ambiguous_site',
  ],
  [
    'a repeated name without references',
    'Oak,\noak,',
    [],
    'name',
    'ambiguous_site',
  ],
  [
    'two references for one stored name',
    'Oak,1\nOak,2',
    [{}],
    'name',
    'ambiguous_site',
  ],
  [
    'a name whose site another row renames',
    'Oak,\nElm,1',
    [{ externalId: '1' }],
    'name',
    'ambiguous_site',
  ],
  ['a repeated reference', 'Oak,1\nElm,1', [], 'reference', 'repeated_in_file'],
  ['a blank name', ',1', [], 'name', 'required'],
  [
    'a name of 201 characters',
    `${'a'.repeat(201)},1`,
    [],
    'name',
    'name_too_long',
  ],
  ['an unknown timezone', 'Oak,1,London', [], 'timezone', 'unknown_timezone'],
])('refuses %s', (_case, rows, storedSites, column, code) => {
  const [plan] = planFile(`name,reference,timezone\n${rows}`, storedSites);

  expect(plan.row.issues).toMatchObject([{ column, code }]);
});

it.each([
  ['', 'Europe/London'],
  ['EUROPE/DUBLIN', 'Europe/Dublin'],
])('reads the timezone "%s" as %s', (cell, expectedTimezone) => {
  const [plan] = planFile(`name,timezone\nOak,${cell}`);

  expect(plan.write.after.timezone).toBe(expectedTimezone);
});

it('reads a schools register export and skips its closed schools', () => {
  const plans = planFile(
    [
      '"URN","LA (name)","EstablishmentName","EstablishmentStatus (code)","EstablishmentStatus (name)","SiteName"',
      '"900001","Northshire","Oak Primary","2","Closed",""',
      '"900002","Northshire","Oak Primary","3","Open, but proposed to close","Annexe"',
    ].join('\r\n'),
  );

  expect(plans.map(plan => plan.row)).toMatchObject([
    { name: 'Oak Primary', identifier: '900001', skipReason: 'closed_school' },
    { name: 'Oak Primary', identifier: '900002', status: 'created' },
  ]);
});

it.each(['100,492', '100 492', '100492.0', '100,492.00'])(
  'matches the reference "%s" to 100492',
  reference => {
    const [plan] = planFile(`name,reference\nOak,"${reference}"`, [
      { externalId: '100492' },
    ]);

    expect(plan.row.status).toBe('unchanged');
  },
);
