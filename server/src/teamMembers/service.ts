import {
  type TeamMember,
  type TeamMemberInput,
  teamMemberInputSchema,
} from '@trivet/domain';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { UserContext } from '../context';
import { createValidationError } from '../http/errors';
import { applyPatch, type Patch, requireUnchanged } from '../http/input';
import { getSite } from '../sites/queries';
import { auditChanges, changeConfiguration } from '../transactions';
import { getTeamMember, selectTeamMembers } from './queries';

/** A record shows only the name, so two active members of one site must differ in it. */
async function requireUniqueName(
  context: UserContext,
  { id, siteId, displayName, active }: TeamMember,
): Promise<void> {
  const duplicate = await selectTeamMembers(context)
    .where('siteId', '=', siteId)
    .where('active', '=', true)
    .where(sql<boolean>`lower(display_name) = lower(${displayName})`)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (active && duplicate) {
    throw createValidationError({ displayName: 'duplicate' });
  }
}

export function createTeamMember(
  userContext: UserContext,
  input: TeamMemberInput,
): Promise<TeamMember> {
  return changeConfiguration(userContext, async context => {
    await getSite(context, input.siteId, 'siteId');
    const member = { ...input, id: randomUUID() };
    await requireUniqueName(context, member);
    await context.database.insertInto('teamMembers').values(member).execute();
    await auditChanges(context, 'team_member', [{ after: member }]);
    return member;
  });
}

export function updateTeamMember(
  userContext: UserContext,
  id: string,
  patch: Patch,
): Promise<TeamMember> {
  return changeConfiguration(userContext, async context => {
    const before = await getTeamMember(context, id);
    const after = applyPatch(teamMemberInputSchema, before, patch);
    requireUnchanged(before, after, ['siteId']);
    await requireUniqueName(context, after);
    await context.database
      .updateTable('teamMembers')
      .set(after)
      .where('id', '=', id)
      .execute();
    await auditChanges(context, 'team_member', [{ before, after }]);
    return after;
  });
}
