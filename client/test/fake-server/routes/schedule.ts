import {
  canActForStaff,
  createTimeBlockSchema,
  getDateInterval,
  MAX_DATE,
  MIN_DATE,
  parseRequest,
  replaceDateHoursSchema,
  timeBlockQuerySchema,
  toSinglePage,
  updateTimeBlockSchema,
} from '@dayline/core';
import { slicePage } from '../pages';
import { deleteRow, getRow } from '../rows';

export const scheduleRoutes = {
  'GET /shops/:id/time-blocks': ({ shop, query }) => {
    const request = parseRequest(timeBlockQuerySchema, query);
    const { from = MIN_DATE, to = MAX_DATE } = request;
    const { startMs } = getDateInterval(from, shop.profile.timezone);
    const { endMs } = getDateInterval(to, shop.profile.timezone);
    const blocks = shop.timeBlocks
      .filter(({ staffId }) => canActForStaff(shop.membership, staffId))
      .filter(
        ({ startAt, endAt }) =>
          Date.parse(startAt) < endMs && startMs < Date.parse(endAt),
      )
      .sort((first, second) => first.startAt.localeCompare(second.startAt));
    return slicePage(blocks, request);
  },
  'POST /shops/:id/time-blocks': ({ shop, body }) =>
    shop.addTimeBlock(parseRequest(createTimeBlockSchema, body)),
  'PATCH /shops/:id/time-blocks/:id': ({ shop, id, body }) =>
    Object.assign(
      getRow(shop.timeBlocks, id),
      parseRequest(updateTimeBlockSchema, body),
    ),
  'DELETE /shops/:id/time-blocks/:id': ({ shop, id }) =>
    deleteRow(shop.timeBlocks, id),

  'GET /shops/:id/date-hours': ({
    shop,
    query: { from = MIN_DATE, to = MAX_DATE },
  }) =>
    toSinglePage(
      shop.dateHours
        .filter(({ date }) => from <= date && date <= to)
        .sort((first, second) => first.date.localeCompare(second.date)),
    ),
  'PUT /shops/:id/date-hours': ({ shop, body }) => {
    const row = {
      workingStaffIds: null,
      ...parseRequest(replaceDateHoursSchema, body),
    };
    shop.dateHours = shop.dateHours.filter(
      ({ staffId, date }) => staffId !== row.staffId || date !== row.date,
    );
    if (row.ranges.length > 0) shop.addDateHours(row);
    return row;
  },
};
