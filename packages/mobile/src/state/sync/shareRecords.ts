import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { SyncData } from './syncSlice';

function shareList<Item extends { id: string }>(previousItems: Item[], nextItems: Item[]): Item[] {
    const previousById = new Map(previousItems.map((item) => [item.id, item]));
    const items = nextItems.map((item) => copyWithStructuralSharing(previousById.get(item.id), item));
    const isUnchanged = items.length === previousItems.length && items.every((item, index) => item === previousItems[index]);
    return isUnchanged ? previousItems : items;
}

/** Returns `next` with the objects of `previous` wherever a record is unchanged, so that its card does not render again. */
export function shareUnchangedRecords(previous: SyncData, next: SyncData): SyncData {
    return {
        ...next,
        user: copyWithStructuralSharing(previous.user, next.user),
        organizations: shareList(previous.organizations, next.organizations),
        memberships: shareList(previous.memberships, next.memberships),
        officiating_roles: shareList(previous.officiating_roles, next.officiating_roles),
        games: shareList(previous.games, next.games),
        assignments: shareList(previous.assignments, next.assignments),
        stubs: shareList(previous.stubs, next.stubs),
        lines: shareList(previous.lines, next.lines),
    };
}
