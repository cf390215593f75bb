import type { Route } from './defineRoute.js';

export const assignmentRoutes: Route[] = [];
