import type { Route } from './defineRoute.js';

export const leagueTemplateRoutes: Route[] = [];
