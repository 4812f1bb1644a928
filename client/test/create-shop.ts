import { FakeServer } from './fake-server/fake-server';

/**
 * Creates a published shop on a new fake server: Maya, open 9:00 AM to 6:00 PM
 * daily in New York, with one service of an hour.
 */
export function createOpenShop(serviceFields = {}) {
  const shop = new FakeServer().addShop();
  shop.addService(serviceFields);
  shop.addHours();
  return shop;
}
