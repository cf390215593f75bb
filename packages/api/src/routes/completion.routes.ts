import type { Route } from './defineRoute.js';

export const completionRoutes: Route[] = [];
