import type { Route } from './defineRoute.js';

export const payrollRoutes: Route[] = [];
