import type { NotificationEvent } from '../notifications/events.js';
import type { OrganizationWrite } from '../write/organizationWrite.js';
import { loadActiveAssigners } from './membershipQueries.js';

export async function notifyAssigners(write: OrganizationWrite, events: NotificationEvent[]): Promise<void> {
    for (const assigner of await loadActiveAssigners(write.db, write.organization.id)) {
        events.forEach((event) => write.changes.notifyUser(assigner.id, event));
    }
}
