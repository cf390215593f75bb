import type { Route } from './defineRoute.js';

export const meRoutes: Route[] = [];
