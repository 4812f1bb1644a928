import type { Backend } from '../backend';
import {
  createBookableShop,
  type BookableShop,
} from '../features/bookable-shop';

export interface TimetabledShop extends BookableShop {
  mayaId: string;
  /** The time step of the class. */
  classPath: string;
}

/** Tuesday, Jan 12 at 10:00 AM in the shop. */
export const CLASS_START_AT = '2027-01-12T18:00:00.000Z';

/**
 * Gives the Braiding class of `createBookableShop` a timetable: Tuesday at 10:00 with Maya and at
 * 18:00 with Theo, and Thursday at 18:00 with Maya. Two of the four seats at `CLASS_START_AT` are taken.
 */
export async function createTimetabledShop(
  backend: Backend,
): Promise<TimetabledShop> {
  const shop = await createBookableShop(backend);
  const { api, shopId, classId, theoId } = shop;
  const { items: staff } = await api.listStaff(shopId);
  const staffIds = staff.map(({ id }) => id);
  const [mayaId = ''] = staffIds.filter((id) => id !== theoId);
  await api.updateService(shopId, classId, {
    staffIds,
    startTimes: [
      { staffId: mayaId, weekday: 2, startMin: 600 },
      { staffId: theoId, weekday: 2, startMin: 1080 },
      { staffId: mayaId, weekday: 4, startMin: 1080 },
    ],
  });
  await api.createBooking(shopId, {
    serviceId: classId,
    startAt: CLASS_START_AT,
    customerName: 'Sam Ortiz',
    partySize: 2,
  });
  return {
    ...shop,
    mayaId,
    classPath: `/book/${shop.slug}/time?service=${classId}`,
  };
}
