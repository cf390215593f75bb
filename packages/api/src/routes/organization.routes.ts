import type { Route } from './defineRoute.js';

export const organizationRoutes: Route[] = [];
