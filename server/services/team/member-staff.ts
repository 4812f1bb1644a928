import { LENGTH_BOUNDS, type User } from '@dayline/core';
import type { Database } from '../../models/database';
import { insertStaffMember } from '../../models/staff';

/** Creates a staff member named after a user, and returns its id for their membership. */
export async function createStaffMemberForUser(
  database: Database,
  shopId: string,
  { displayName, email }: Pick<User, 'displayName' | 'email'>,
): Promise<string> {
  const localPart = email.slice(0, email.indexOf('@'));
  const { id } = await insertStaffMember(database, shopId, {
    displayName: displayName || localPart.slice(0, LENGTH_BOUNDS.name.max),
  });
  return id;
}
