import { readBody } from './client';
import { toInstant, TOMORROW } from './time';

/** After the hours of the test shops, so that it removes no slot. */
export const TIME_BLOCK_FIELDS = {
  startAt: toInstant('13:00'),
  endAt: toInstant('14:00'),
  label: 'Lunch',
};

export function createRange(openHour, closeHour) {
  return { openMin: openHour * 60, closeMin: closeHour * 60 };
}

/** The hours of the test shops, extended by two hours. */
export const DATE_HOURS_FIELDS = {
  staffId: null,
  date: TOMORROW,
  ranges: [createRange(9, 14)],
};

export function postTimeBlock(member, fields = {}) {
  const { staffId } = member;
  return member.post('/time-blocks', {
    ...TIME_BLOCK_FIELDS,
    staffId,
    ...fields,
  });
}

export function createTimeBlock(shop, fields = {}) {
  return readBody(postTimeBlock(shop.owner, fields));
}

export function putDateHours(member, fields = {}) {
  return member.put('/date-hours', { ...DATE_HOURS_FIELDS, ...fields });
}

export function setDateHours(shop, fields = {}) {
  return readBody(putDateHours(shop.owner, fields));
}
