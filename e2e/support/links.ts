import type {Link} from '../../src/models/links';
import type {Team} from '../../src/models/teams';
import {createInvite, redeemInvite} from '../../src/services/api/links';
import {approveJoinRequests, createJoinRequest} from '../../src/services/api/teams';
import type {TestUser} from './users';

/** Links through an invite code. A parent of an athlete under 13 gives consent. */
export async function linkAdult(athlete: TestUser, adult: TestUser): Promise<Link> {
  const {code} = await createInvite(athlete.client);
  return redeemInvite(adult.client, {code, consent: true});
}

/** Requests to join `team` as the athlete, and approves as the coach. */
export async function addTeamMember(athlete: TestUser, coach: TestUser, team: Team): Promise<void> {
  const {requestId} = await createJoinRequest(athlete.client, team.joinCode);
  if (requestId) {
    await approveJoinRequests(coach.client, team.id, [requestId]);
  }
}
