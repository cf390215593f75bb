import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { getDeviceTimezone } from '../../utils/time';
import type { OwnAssignment } from '../api/endpoints.generated';
import { selectOfficialOrganizations, selectOrganizationsById } from '../session/memberSelectors';
import type { RootState } from '../store';
import { selectSyncData, type SyncData } from '../sync/syncSlice';
import { selectFilteredOrgId } from './organizationFilterSlice';
import { createScheduleEntry, type ScheduleEntry } from './scheduleEntries';

export type CrewSlot = SyncData['assignments'][number];

const selectAssignments = (state: RootState): CrewSlot[] | undefined => selectSyncData(state)?.assignments;

// A sync keeps the objects of unchanged records, so their entry keeps its identity and its card does not render again.
const getScheduleEntry = weakMapMemoize(createScheduleEntry);

/** The user's assignments in all organizations, by start. */
const selectAllEntries = createSelector(
    [selectAssignments, (state: RootState) => selectSyncData(state)?.games, selectOrganizationsById],
    (assignments = [], games = [], organizationsById): ScheduleEntry[] => {
        const assignmentsByGameId = new Map<string, OwnAssignment[]>();
        for (const assignment of assignments) {
            if (!assignment.is_own || !assignment.is_current) continue;
            assignmentsByGameId.set(assignment.game_id, [...(assignmentsByGameId.get(assignment.game_id) ?? []), assignment]);
        }
        return games.flatMap((game) => {
            const organization = organizationsById.get(game.org_id);
            const ownAssignments = assignmentsByGameId.get(game.id) ?? [];
            return organization ? ownAssignments.map((assignment) => getScheduleEntry(assignment, game, organization)) : [];
        });
    }
);

export const selectFilteredEntries = createSelector([selectAllEntries, selectFilteredOrgId], (entries, orgId) =>
    entries.filter(({ game }) => orgId === null || game.org_id === orgId)
);

/** Ignores the organization filter, so that a filter cannot hide a game that awaits an answer. */
export const selectAnswerableEntries = createSelector(selectAllEntries, (entries) =>
    entries.filter(({ assignment }) => assignment.can_answer)
);

export function selectAnswerableCount(state: RootState): number {
    return selectAnswerableEntries(state).length;
}

function groupByDate(entries: ScheduleEntry[]): Map<string, ScheduleEntry[]> {
    const entriesByDate = new Map<string, ScheduleEntry[]>();
    for (const entry of entries) entriesByDate.set(entry.date, [...(entriesByDate.get(entry.date) ?? []), entry]);
    return entriesByDate;
}

export const selectAllEntriesByDate = createSelector(selectAllEntries, groupByDate);
export const selectFilteredEntriesByDate = createSelector(selectFilteredEntries, groupByDate);

export const selectEntry = createSelector([selectAllEntries, (_state: RootState, id: string) => id], (entries, id) =>
    entries.find(({ assignment }) => assignment.id === id)
);

/** The current slots of a game, in slot order. */
export const selectCrew = createSelector(
    [selectAssignments, (_state: RootState, gameId: string) => gameId],
    (assignments = [], gameId) =>
        assignments
            .filter((slot) => slot.game_id === gameId && (!slot.is_own || slot.is_current))
            .sort((first, second) => first.slot_index - second.slot_index)
);

/** The zone of "today" and of blocked times: the one that the user's organizations share, or else the phone's. */
export const selectOfficialTimezone = createSelector(selectOfficialOrganizations, (organizations) => {
    const timezone = organizations[0]?.timezone;
    return timezone && organizations.every((organization) => organization.timezone === timezone) ? timezone : getDeviceTimezone();
});
