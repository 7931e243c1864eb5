import { ROLES } from '@trivet/domain';
import {
  createTestOrganisation,
  createTestUser,
} from '../../__tests__/support/factories';
import {
  createSiteEntities,
  ORGANISATION_PLACEHOLDERS,
} from '../../__tests__/support/routes/createSiteEntities';
import {
  listPlaceholders,
  sendTemplate,
} from '../../__tests__/support/routes/requestTemplates';
import { SIGNED_IN_REQUESTS } from '../../__tests__/support/routes/signedInRequests';
import { setUpTestServer } from '../../__tests__/support/startTestServer';

// The staff member and the manager work at another site of the foreign site's
// organisation. The admin belongs to another organisation.
const server = setUpTestServer();
const callersByRole = {};
let foreignIds;
let tableNames: string[];

beforeAll(async () => {
  const foreignAdmin = await createTestOrganisation(server);
  foreignIds = await createSiteEntities(server, foreignAdmin);
  for (const role of ['staff', 'manager']) {
    const ids = await createSiteEntities(server, foreignAdmin);
    const client = await createTestUser(server, foreignAdmin, {
      role,
      siteIds: [ids.siteId],
    });
    callersByRole[role] = { client, ids };
  }
  const client = await createTestOrganisation(server);
  callersByRole.admin = {
    client,
    ids: await createSiteEntities(server, client),
  };

  const tables = await server.queryRows(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  tableNames = tables.map(({ tablename }) => tablename);
});

function isOutOfScope(placeholder: string, role: string): boolean {
  return (
    placeholder !== 'newId' &&
    (role === 'admin' || !ORGANISATION_PLACEHOLDERS.includes(placeholder))
  );
}

/** Lists every row of any table that is one of `ids` or refers to one. */
function listRowsContaining(ids: string[]) {
  const selects = tableNames.map(
    name => `select ${name}::text as text from ${name}`,
  );
  return server.queryRows(
    `select text from (${selects.join(' union all ')}) as all_rows where text like any($1) order by text`,
    [ids.map(id => `%${id}%`)],
  );
}

/** Sends the request with the foreign site's id for each of `placeholders`, and the sender's own for the others. */
async function sendWithForeignIds(
  template,
  role: string,
  placeholders: string[],
) {
  const { client, ids } = callersByRole[role];
  const protectedIds = Object.keys(foreignIds)
    .filter(placeholder => isOutOfScope(placeholder, role))
    .map(placeholder => foreignIds[placeholder]);
  const sentIds = Object.fromEntries(
    placeholders.map(placeholder => [placeholder, foreignIds[placeholder]]),
  );
  const rowsBefore = await listRowsContaining(protectedIds);

  const { status, body } = await sendTemplate(client, template, {
    ...ids,
    ...sentIds,
  });

  // An error's message repeats the id that was sent.
  const text = Buffer.isBuffer(body)
    ? String(body)
    : JSON.stringify(body, (key, value) =>
        key === 'message' ? undefined : value,
      );
  return {
    status,
    disclosedIds: protectedIds.filter(id => text.includes(id)),
    rowsBefore,
    rowsAfter: await listRowsContaining(protectedIds),
  };
}

describe.each(SIGNED_IN_REQUESTS)('$route', template => {
  const getForeignStatus = placeholder =>
    template.foreignStatuses?.[placeholder] ?? 404;

  const cases = ROLES.slice(ROLES.indexOf(template.role)).flatMap(role => {
    const placeholders = listPlaceholders(template).filter(placeholder =>
      isOutOfScope(placeholder, role),
    );
    const combinations = [
      ...placeholders.map(placeholder => [placeholder]),
      ...(placeholders.length === 1 ? [] : [placeholders]),
    ];
    return combinations.map(combination => [role, combination]);
  });

  it.each(cases)(
    'neither shows nor changes the foreign site for %s with foreign %j',
    async (role, placeholders) => {
      const expectedStatuses =
        placeholders.length === 0
          ? [template.status ?? 200]
          : placeholders.map(getForeignStatus);

      const result = await sendWithForeignIds(template, role, placeholders);

      expect(expectedStatuses).toContain(result.status);
      expect(result.disclosedIds).toEqual([]);
      expect(result.rowsAfter).toEqual(result.rowsBefore);
    },
  );
});
