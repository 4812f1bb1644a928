import type { Route } from '../http/route';

/** Such as `GET /shops/:shopId`. */
export function getRouteName({ method, path }: Route): string {
  return `${method.toUpperCase()} ${path}`;
}
