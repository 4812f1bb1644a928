import type { Role } from '@dayline/core';
import type { Tone } from '@/theme';

export const DESCRIPTION_BY_ROLE: Record<Role, string> = {
  owner: 'Can do everything, even transfer or delete the shop.',
  manager: 'Runs all bookings, services, staff and settings.',
  staff: 'Sees and handles only their own bookings.',
};

export const TONE_BY_ROLE: Record<Role, Tone> = {
  owner: 'primary',
  manager: 'violet',
  staff: 'blue',
};
