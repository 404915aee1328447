import type {Link} from '../../src/models/links';
import {createInvite, redeemInvite} from '../../src/services/api/links';
import type {TestUser} from './users';

/** Links through an invite code. A parent of an athlete under 13 gives consent. */
export async function linkAdult(athlete: TestUser, adult: TestUser): Promise<Link> {
  const {code} = await createInvite(athlete.client);
  return redeemInvite(adult.client, {code, consent: true});
}
