import type { Role } from './schedules';

export type Right = 'read' | 'edit' | 'share' | 'delete' | 'leave';

const RIGHTS: Record<Role, Right[]> = {
  owner: ['read', 'edit', 'share', 'delete'],
  edit: ['read', 'edit', 'leave'],
  view: ['read', 'leave'],
};

/** The server enforces this, and the screens mirror it. */
export function hasRight(role: Role, right: Right): boolean {
  return RIGHTS[role].includes(right);
}
