import type { Route } from './defineRoute.js';

export const reminderRoutes: Route[] = [];
