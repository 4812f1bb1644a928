import { findDefaultService } from './default-service';

const SERVICES = [
  { id: 'cut', staff: [{ id: 'maya' }] },
  { id: 'fade', staff: [{ id: 'theo' }] },
  { id: 'color', staff: [{ id: 'maya' }] },
];

it.each([
  ['the last service', 'color', 'theo', 'color'],
  ['a service of the last staff member instead', 'deleted', 'theo', 'fade'],
  ['the first service when neither is bookable', 'deleted', 'former', 'cut'],
])('selects %s', (_, serviceId, staffId, expectedId) => {
  expect(findDefaultService(SERVICES, { serviceId, staffId }).id).toBe(
    expectedId,
  );
});
