import type { Page, TeamMember } from '@trivet/domain';
import type { UserContext } from '../context';
import { TEAM_MEMBER_COLUMNS } from '../database/columns';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { createNotFoundError } from '../http/errors';
import { buildPage, type NameCursor, paginateByName } from '../http/pagination';
import { resolveSiteIds } from '../sites/queries';

export function selectTeamMembers({ database, user }: UserContext) {
  return selectInScope(database, user, 'teamMembers').select(
    TEAM_MEMBER_COLUMNS,
  );
}

export async function listTeamMembers(
  context: UserContext,
  { siteId, cursor }: { siteId?: string; cursor?: NameCursor },
): Promise<Page<TeamMember>> {
  const siteIds = await resolveSiteIds(context, siteId);
  const query = selectTeamMembers(context).where(
    'siteId',
    '=',
    matchAny(siteIds),
  );
  const members = await paginateByName(query, 'displayName', cursor).execute();
  return buildPage(members, member => [member.displayName, member.id]);
}

export function getTeamMember(
  context: UserContext,
  id: string,
): Promise<TeamMember> {
  return selectTeamMembers(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Team member', id));
}
