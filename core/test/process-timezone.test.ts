import { expect, it } from 'vitest';

const LOCAL_NOON_BY_PROJECT = {
  'core UTC': '2027-06-07T12:00:00.000Z',
  'core America/New_York': '2027-06-07T16:00:00.000Z',
  'core Australia/Lord_Howe': '2027-06-07T01:30:00.000Z',
};

it('runs Date in the timezone that the Vitest project names', ({ task }) => {
  const localNoon = new Date('2027-06-07T12:00:00').toISOString();

  expect(localNoon).toBe(LOCAL_NOON_BY_PROJECT[task.file.projectName]);
});

it('runs Intl in the timezone that the Vitest project names', ({ task }) => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  expect(`core ${timeZone}`).toBe(task.file.projectName);
});
