import { assignmentRoutes } from './assignment.routes.js';
import { authRoutes } from './auth.routes.js';
import { availabilityRoutes } from './availability.routes.js';
import { calendarFeedRoutes } from './calendarFeed.routes.js';
import { completionRoutes } from './completion.routes.js';
import { dashboardRoutes } from './dashboard.routes.js';
import type { Route } from './defineRoute.js';
import { gameRoutes } from './game.routes.js';
import { gameImportRoutes } from './gameImport.routes.js';
import { healthRoutes } from './health.routes.js';
import { leagueTemplateRoutes } from './leagueTemplate.routes.js';
import { meRoutes } from './me.routes.js';
import { membershipRoutes } from './membership.routes.js';
import { officiatingRoleRoutes } from './officiatingRole.routes.js';
import { organizationRoutes } from './organization.routes.js';
import { payrollRoutes } from './payroll.routes.js';
import { proposalRoutes } from './proposal.routes.js';
import { reminderRoutes } from './reminder.routes.js';
import { rosterImportRoutes } from './rosterImport.routes.js';
import { stubRoutes } from './stub.routes.js';
import { syncRoutes } from './sync.routes.js';

export const routes: Route[] = [
    ...healthRoutes,
    ...syncRoutes,
    ...authRoutes,
    ...meRoutes,
    ...calendarFeedRoutes,
    ...organizationRoutes,
    ...rosterImportRoutes,
    ...membershipRoutes,
    ...officiatingRoleRoutes,
    ...leagueTemplateRoutes,
    ...dashboardRoutes,
    ...gameImportRoutes,
    ...completionRoutes,
    ...gameRoutes,
    ...assignmentRoutes,
    ...stubRoutes,
    ...payrollRoutes,
    ...availabilityRoutes,
    ...proposalRoutes,
    ...reminderRoutes,
];
