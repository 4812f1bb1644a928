import {
  coverProposalSchema,
  reassignmentQuerySchema,
  reassignmentSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  getCoverProposal,
  reassignBookings,
} from '../../services/bookings/reassignments';

export const reassignmentRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'get',
    path: '/reassignments',
    summary: 'Propose a colleague for each upcoming booking of a staff member',
    query: reassignmentQuerySchema,
    response: coverProposalSchema,
    handle: (context, { query }) => getCoverProposal(context, query),
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/reassignments',
    summary: 'Give bookings to colleagues at the same times, all or none',
    body: reassignmentSchema,
    handle: (context, { body }) => reassignBookings(context, body),
  }),
];
