import type { Route } from './defineRoute.js';

export const gameImportRoutes: Route[] = [];
