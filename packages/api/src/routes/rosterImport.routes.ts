import type { Route } from './defineRoute.js';

export const rosterImportRoutes: Route[] = [];
