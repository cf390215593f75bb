import type { Route } from './defineRoute.js';

export const dashboardRoutes: Route[] = [];
