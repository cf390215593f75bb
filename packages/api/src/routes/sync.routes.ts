import type { Route } from './defineRoute.js';

export const syncRoutes: Route[] = [];
