import type { Route } from './defineRoute.js';

export const officiatingRoleRoutes: Route[] = [];
