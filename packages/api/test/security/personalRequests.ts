import { randomUUID } from 'node:crypto';
import { generateEmail } from '../support/accountFactories.js';
import type { RequestTable } from './requests.js';

const INSTANT_RANGE = { starts_at: '2027-03-20T16:00:00Z', ends_at: '2027-03-20T18:00:00Z' };

/** Routes that need no session. */
export const publicRequests: RequestTable = {
    getHealth: () => ({}),
    requestCode: () => ({ body: { email: generateEmail() } }),
    verifyCode: ({ official, signInCode }) => ({ body: { email: official.email, code: signInCode } }),
    getCalendarFeed: ({ calendarToken }) => ({ params: { token: calendarToken } }),
};

/** Routes that any signed-in user may call, and that concern only the caller's own data. */
export const accountRequests: RequestTable = {
    getSync: () => ({}),
    signOut: () => ({}),
    updateMe: () => ({ body: { display_name: 'Dana Kim', notifications_enabled: false } }),
    deleteAccount: () => ({}),
    registerPushToken: () => ({ body: { push_id: `token-${randomUUID()}`, platform: 'ios' } }),
    clearPushToken: () => ({}),
    createCalendarFeed: () => ({}),
    deleteCalendarFeed: () => ({}),
    createOrganization: () => ({ body: { id: randomUUID(), name: 'Metro Hockey', currency: 'CAD', timezone: 'America/Toronto' } }),
    getExampleSchedule: () => ({}),
    listOwnStubs: ({ orgId }) => ({ query: { org_id: orgId, issued_before: '2028-01-01T00:00:00Z' } }),
    listAvailabilityBlocks: () => ({ query: { limit: 10 } }),
    listBlockOccurrences: () => ({ query: { ...INSTANT_RANGE, ends_at: '2027-04-20T18:00:00Z' } }),
    clearBlockedRange: () => ({ body: INSTANT_RANGE }),
    createAvailabilityBlock: () => ({
        body: { id: randomUUID(), ...INSTANT_RANGE, weekly: { timezone: 'America/Chicago', last_date: '2027-06-01' } },
    }),
};

/** Routes for a record that belongs to one person. */
export const ownerRequests: RequestTable = {
    acceptInvite: ({ invite }) => ({ sender: 'invitee', params: { id: invite.id } }),
    declineInvite: ({ invite }) => ({ sender: 'invitee', params: { id: invite.id } }),
    leaveMembership: ({ official }) => ({ params: { id: official.membershipId } }),
    acceptAssignment: ({ futureGame }) => ({
        params: { id: futureGame.assignments[0].id },
        body: { starts_at: futureGame.starts_at, rate_cents: 4500 },
    }),
    acceptAssignments: ({ futureGame }) => ({
        body: { assignments: [{ id: futureGame.assignments[0].id, starts_at: futureGame.starts_at, rate_cents: 4500 }] },
    }),
    declineAssignment: ({ futureGame }) => ({ params: { id: futureGame.assignments[0].id }, body: { reason: 'Out of town' } }),
    getStub: ({ issuedStub }) => ({ params: { id: issuedStub.id } }),
    deleteAvailabilityBlock: ({ block }) => ({ params: { id: block.id } }),
};
