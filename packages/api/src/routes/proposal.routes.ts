import type { Route } from './defineRoute.js';

export const proposalRoutes: Route[] = [];
