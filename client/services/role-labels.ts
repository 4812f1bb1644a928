import type { Role } from '@dayline/core';

export const LABEL_BY_ROLE: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  staff: 'Staff',
};
