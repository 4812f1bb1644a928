import { findDefaultService } from './default-service';

const SERVICES = [
  { id: 'class', staff: [{ id: 'theo' }], startTimes: [{ weekday: 1 }] },
  { id: 'cut', staff: [{ id: 'maya' }], startTimes: [] },
  { id: 'fade', staff: [{ id: 'theo' }], startTimes: [] },
  { id: 'color', staff: [{ id: 'maya' }], startTimes: [] },
];

it.each([
  ['the last service', 'color', 'theo', 'color'],
  ['a service of the last staff member instead', 'deleted', 'theo', 'fade'],
  [
    'the first service that is no class when neither is bookable',
    'deleted',
    'former',
    'cut',
  ],
])('selects %s', (_, serviceId, staffId, expectedId) => {
  expect(findDefaultService(SERVICES, { serviceId, staffId }).id).toBe(
    expectedId,
  );
});
