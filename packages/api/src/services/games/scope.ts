import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import type { Member, Organization } from '../access.service.js';

/** What a read of one organization's schedule needs. An OrganizationWrite is also a scope. */
export interface ScheduleScope {
    db: Database;
    organization: Organization;
    now: Date;
}

export function createReadScope({ db, clock }: AppContext, { organization }: Member): ScheduleScope {
    return { db, organization, now: clock.now() };
}
