import type { Route } from './defineRoute.js';

export const calendarFeedRoutes: Route[] = [];
