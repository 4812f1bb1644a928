import type { Role } from '@dayline/core';
import type { Tone } from '@/theme';

export const DESCRIPTION_BY_ROLE: Record<Role, string> = {
  owner: 'Has full control, and can delete the shop.',
  manager: 'Runs all bookings, staff and settings.',
  staff: 'Sees only their own bookings.',
};

export const TONE_BY_ROLE: Record<Role, Tone> = {
  owner: 'primary',
  manager: 'violet',
  staff: 'blue',
};
