import {
  applyOrder,
  createFieldError,
  toSinglePage,
  toTimestamp,
  type CreateServiceRequest,
  type List,
  type ReorderRequest,
  type Service,
  type StartTime,
  type UpdateServiceRequest,
} from '@dayline/core';
import { deletePhotos, selectPhotos } from '../../models/photos';
import {
  findServiceByClientId,
  insertService,
  selectServices,
  softDeleteService,
  updateService,
  updateServiceOrder,
} from '../../models/services';
import { requireNoUpcomingBookings } from '../bookings/upcoming';
import type { ShopContext } from '../context';
import { requireIds, requireService, requireStaffIds } from '../lookups';
import { deletePhotoFiles } from '../photos/files';
import { Creation } from '../results';
import { publishScheduleUpdate } from '../schedule/changes';
import { withShopLock } from '../shop-lock';

export async function listServices({
  database,
  shop,
}: ShopContext): Promise<List<Service>> {
  return toSinglePage(await selectServices(database, shop.id));
}

export function createService(
  context: ShopContext,
  request: CreateServiceRequest,
): Promise<Creation<Service>> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const existing =
      request.clientId &&
      (await findServiceByClientId(database, shop.id, request.clientId));
    if (existing) return new Creation(existing, { isRepeat: true });

    await requireStaffIds(context, request.staffIds);
    await requireTeachers(context, request.startTimes, request.staffIds);
    await publishScheduleUpdate(context);
    return new Creation(await insertService(database, shop.id, request));
  });
}

export function editService(
  context: ShopContext,
  serviceId: string,
  changes: UpdateServiceRequest,
): Promise<Service> {
  return withShopLock(context, async (context) => {
    const service = await requireService(context, serviceId);
    if (changes.staffIds) await requireStaffIds(context, changes.staffIds);
    const editedService = { ...service, ...changes };
    await requireTeachers(context, changes.startTimes, editedService.staffIds);
    await publishScheduleUpdate(context);
    return updateService(context.database, editedService);
  });
}

export function reorderServices(
  context: ShopContext,
  { ids }: ReorderRequest,
): Promise<List<Service>> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const services = await selectServices(database, shop.id);
    requireIds('Service', ids, services);
    await updateServiceOrder(database, applyOrder(services, ids));
    return listServices(context);
  });
}

export async function removeService(
  context: ShopContext,
  serviceId: string,
): Promise<void> {
  const deletedPhotos = await withShopLock(context, async (context) => {
    const { database, shop, clock } = context;
    const service = await requireService(context, serviceId);
    const photos = await selectPhotos(database, shop.id, {
      kind: 'service',
      targetId: serviceId,
    });
    await requireNoUpcomingBookings(context, `delete service ${serviceId}`, {
      serviceId,
    });

    await softDeleteService(database, service, toTimestamp(clock.getNowMs()));
    await deletePhotos(database, shop.id, photos);
    await publishScheduleUpdate(context);
    return photos;
  });
  await deletePhotoFiles(context, deletedPhotos);
}

/**
 * Checks the `startTimes` of a request. Stored ones outlive their teacher and give
 * no slots, because deleting the last of them would put the class back on the grid.
 */
async function requireTeachers(
  context: ShopContext,
  startTimes: StartTime[] | undefined,
  staffIds: string[],
): Promise<void> {
  const otherIds = (startTimes ?? [])
    .map(({ staffId }) => staffId)
    .filter((staffId) => !staffIds.includes(staffId));
  if (otherIds.length === 0) return;

  await requireStaffIds(context, otherIds);
  throw createFieldError(
    'startTimes',
    `startTimes: staffId ${otherIds[0]} must be one of the service's staffIds`,
  );
}
