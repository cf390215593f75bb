import type { Route } from './defineRoute.js';

export const availabilityRoutes: Route[] = [];
