import type { User } from '@dayline/core';
import type { Database } from '../../models/database';
import { insertStaffMember } from '../../models/staff';

/** The public page shows a staff name, so it must not derive from the email address. */
const DEFAULT_STAFF_NAME = 'Team member';

/** Creates a staff member named after a user, and returns its id for their membership. */
export async function createStaffMemberForUser(
  database: Database,
  shopId: string,
  { displayName }: Pick<User, 'displayName'>,
): Promise<string> {
  const { id } = await insertStaffMember(database, shopId, {
    displayName: displayName || DEFAULT_STAFF_NAME,
  });
  return id;
}
