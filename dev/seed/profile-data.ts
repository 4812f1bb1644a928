import type { CustomerProfile } from '@dayline/core';

type ProfileData = Pick<CustomerProfile, 'name' | 'notes'> & {
  blocked?: boolean;
};

/** One person whom the team has also booked under another name, with no email. */
export const DUPLICATE = { name: 'Joanna Marsh', originalName: 'Jo Marsh' };

/** What the team has recorded about customers of `scripted-plans.ts`. */
export const PROFILES: ProfileData[] = [
  {
    name: 'Nora Whitfield',
    notes: 'Sensitive scalp. Patch test done in November.',
  },
  { name: 'Ava Chen', notes: 'Growing out a bob. Take off the ends only.' },
  {
    name: 'Omar Haddad',
    notes: 'Number 2 on the sides, square beard line. No aftershave.',
  },
  { name: 'Leo Park', notes: 'Works shifts. Call the day before to confirm.' },
  { name: 'Amara Singh', notes: 'Allergic to latex. Likes an almond shape.' },
  {
    name: 'Ida Novak',
    notes: 'Gloss: equal parts 9V and 9GI, 15 minutes.\nPrefers green tea.',
  },
  { name: 'Helen Okoye', notes: 'Cut her curls dry. Best after school hours.' },
  {
    name: 'Dex Harlow',
    notes: 'Missed three appointments in a row. Book by phone only.',
    blocked: true,
  },
];
