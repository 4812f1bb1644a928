import {
  toSinglePage,
  toTimestamp,
  type CreateStaffMemberRequest,
  type List,
  type StaffMember,
  type UpdateStaffMemberRequest,
} from '@dayline/core';
import { removeStaffFromDateHours } from '../../models/schedule/date-hours';
import { deleteDaysOffByStaff } from '../../models/schedule/days-off';
import { replaceHoursRanges } from '../../models/schedule/hours';
import { deleteTimeBlocksByStaff } from '../../models/schedule/time-blocks';
import { deleteUnusedInvitesByStaff } from '../../models/invites';
import {
  deleteMembership,
  findMembershipByStaff,
  updateMembership,
} from '../../models/memberships';
import {
  deletePhotos,
  selectPhotos,
  unlinkWorkPhotos,
} from '../../models/photos';
import {
  findStaffMemberByClientId,
  insertStaffMember,
  selectStaff,
  softDeleteStaffMember,
  updateStaffMember,
} from '../../models/staff';
import { requireRole, requireStaffAccess } from '../access';
import { requireNoUpcomingBookings } from '../bookings/upcoming';
import type { ShopContext } from '../context';
import {
  requirePhoto,
  requireServiceIds,
  requireStaffMember,
} from '../lookups';
import { deletePhotoFiles } from '../photos/files';
import { Creation } from '../results';
import { publishScheduleUpdate } from '../schedule/changes';
import { withShopLock } from '../shop-lock';

export async function listStaff({
  database,
  shop,
}: ShopContext): Promise<List<StaffMember>> {
  return toSinglePage(await selectStaff(database, shop.id));
}

export function createStaffMember(
  context: ShopContext,
  request: CreateStaffMemberRequest,
): Promise<Creation<StaffMember>> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const { clientId, serviceIds, photoId } = request;
    const existing =
      clientId &&
      (await findStaffMemberByClientId(database, shop.id, clientId));
    if (existing) return new Creation(existing, { isRepeat: true });

    if (serviceIds) await requireServiceIds(context, serviceIds);
    if (photoId) await requirePhoto(context, photoId);
    await publishScheduleUpdate(context);
    return new Creation(await insertStaffMember(database, shop.id, request));
  });
}

export function editStaffMember(
  context: ShopContext,
  staffId: string,
  changes: UpdateStaffMemberRequest,
): Promise<StaffMember> {
  return withShopLock(context, async (context) => {
    const { database, membership } = context;
    const { serviceIds, photoId, active } = changes;
    const staffMember = await requireStaffMember(context, staffId);
    requireStaffAccess(membership, staffId);
    if (serviceIds || active !== undefined) requireRole(membership, 'manager');
    if (serviceIds) await requireServiceIds(context, serviceIds);
    if (photoId && photoId !== staffMember.photoId) {
      await requirePortrait(context, photoId, staffId);
    }
    await publishScheduleUpdate(context);
    return updateStaffMember(database, { ...staffMember, ...changes });
  });
}

export async function removeStaffMember(
  context: ShopContext,
  staffId: string,
): Promise<void> {
  const deletedPhotos = await withShopLock(context, async (context) => {
    const { database, shop, clock } = context;
    const staffMember = await requireStaffMember(context, staffId);
    const photos = await selectPhotos(database, shop.id, {
      kind: 'staff',
      targetId: staffId,
    });
    await requireNoUpcomingBookings(context, `delete staff member ${staffId}`, {
      staffIds: [staffId],
    });

    const deletedAt = toTimestamp(clock.getNowMs());
    await softDeleteStaffMember(database, staffMember, deletedAt);
    await replaceHoursRanges(database, shop.id, { staffId, ranges: [] });
    await deleteDaysOffByStaff(database, shop.id, staffId);
    await removeStaffFromDateHours(database, shop.id, staffId);
    await deleteTimeBlocksByStaff(database, shop.id, staffId);
    await deleteUnusedInvitesByStaff(database, shop.id, staffId);
    await unlinkMembership(context, staffId);
    await unlinkWorkPhotos(database, shop.id, staffId);
    await deletePhotos(database, shop.id, photos);
    await publishScheduleUpdate(context);
    return photos;
  });
  await deletePhotoFiles(context, deletedPhotos);
}

/** A manager may pick any of the shop's photos; the staff role only one of their own. */
async function requirePortrait(
  context: ShopContext,
  photoId: string,
  staffId: string,
): Promise<void> {
  const photo = await requirePhoto(context, photoId);
  if (photo.targetId !== staffId) requireRole(context.membership, 'manager');
}

/** The staff role has no use without a staff member; an owner or a manager stays. */
async function unlinkMembership(
  { database, shop }: ShopContext,
  staffId: string,
): Promise<void> {
  const membership = await findMembershipByStaff(database, shop.id, staffId);
  if (!membership) return;
  if (membership.role === 'staff') {
    await deleteMembership(database, membership.id);
  } else {
    await updateMembership(database, membership.id, { staffId: null });
  }
}
