/**
 * Resolves the ids in a request to the shop's entities. An id that is unknown,
 * deleted or another shop's is `not_found`, so no answer tells which it was.
 */
import {
  ApiError,
  type BookingSettings,
  type DateRange,
  type DayOff,
  type Invite,
  type Service,
  type StaffMember,
  type TeamMember,
} from '@dayline/core';
import { findProfile, type StoredProfile } from '../models/customers/profiles';
import { findInvite } from '../models/invites';
import { findTeamMember } from '../models/memberships';
import { findPhoto, type StoredPhoto } from '../models/photos';
import { findBookingSettings } from '../models/schedule/booking-settings';
import { findDayOff } from '../models/schedule/days-off';
import {
  findShopCalendar,
  type ShopCalendar,
} from '../models/schedule/shop-calendar';
import { findService, selectServices } from '../models/services';
import { findStaffMember, selectStaff } from '../models/staff';
import type { ShopContext, ShopScopedContext } from './context';

export function createNotFoundError(entityName: string, id: string): ApiError {
  return new ApiError('not_found', `${entityName} ${id} does not exist`);
}

/** A read holds no lock, so its shop can be deleted after the access check. */
export async function requireShopCalendar(
  { database, shop }: ShopScopedContext,
  dates: DateRange,
): Promise<ShopCalendar> {
  const calendar = await findShopCalendar(database, shop, dates);
  if (!calendar) throw createNotFoundError('Shop', shop.id);
  return calendar;
}

export async function requireBookingSettings({
  database,
  shop,
}: ShopScopedContext): Promise<BookingSettings> {
  const settings = await findBookingSettings(database, shop.id);
  if (!settings) throw createNotFoundError('Shop', shop.id);
  return settings;
}

export async function requireService(
  { database, shop }: ShopScopedContext,
  serviceId: string,
): Promise<Service> {
  const service = await findService(database, shop.id, serviceId);
  if (!service) throw createNotFoundError('Service', serviceId);
  return service;
}

export async function requireStaffMember(
  { database, shop }: ShopContext,
  staffId: string,
): Promise<StaffMember> {
  const staffMember = await findStaffMember(database, shop.id, staffId);
  if (!staffMember) throw createNotFoundError('Staff member', staffId);
  return staffMember;
}

export async function requireTeamMember(
  { database, shop }: ShopContext,
  membershipId: string,
): Promise<TeamMember> {
  const teamMember = await findTeamMember(database, shop.id, membershipId);
  if (!teamMember) throw createNotFoundError('Membership', membershipId);
  return teamMember;
}

export async function requireInvite(
  { database, shop }: ShopContext,
  inviteId: string,
): Promise<Invite> {
  const invite = await findInvite(database, shop.id, inviteId);
  if (!invite) throw createNotFoundError('Invite', inviteId);
  return invite;
}

export async function requireDayOff(
  { database, shop }: ShopContext,
  dayOffId: string,
): Promise<DayOff> {
  const dayOff = await findDayOff(database, shop.id, dayOffId);
  if (!dayOff) throw createNotFoundError('Day off', dayOffId);
  return dayOff;
}

export async function requirePhoto(
  { database, shop }: ShopContext,
  photoId: string,
): Promise<StoredPhoto> {
  const photo = await findPhoto(database, shop.id, photoId);
  if (!photo) throw createNotFoundError('Photo', photoId);
  return photo;
}

export async function requireCustomerProfile(
  { database, shop }: ShopScopedContext,
  profileId: string,
): Promise<StoredProfile> {
  const profile = await findProfile(database, shop.id, profileId);
  if (!profile) throw createNotFoundError('Customer profile', profileId);
  return profile;
}

export async function requireServiceIds(
  { database, shop }: ShopContext,
  serviceIds: string[],
): Promise<void> {
  requireIds('Service', serviceIds, await selectServices(database, shop.id));
}

export async function requireStaffIds(
  { database, shop }: ShopContext,
  staffIds: string[],
): Promise<void> {
  requireIds('Staff member', staffIds, await selectStaff(database, shop.id));
}

export function requireIds(
  entityName: string,
  ids: string[],
  entities: { id: string }[],
): void {
  const knownIds = new Set(entities.map((entity) => entity.id));
  const unknownId = ids.find((id) => !knownIds.has(id));
  if (unknownId) throw createNotFoundError(entityName, unknownId);
}
