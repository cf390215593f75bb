import type { Route } from './defineRoute.js';

export const stubRoutes: Route[] = [];
