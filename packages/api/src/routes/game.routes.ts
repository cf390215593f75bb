import type { Route } from './defineRoute.js';

export const gameRoutes: Route[] = [];
