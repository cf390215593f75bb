import type { PushMessage, PushTarget } from '../../context.js';
import { formatMoney } from '../../utils/format.js';
import { canAnswer } from '../assignments/assignmentView.js';
import type { NotificationEvent } from './events.js';
import { applySnapshot, formatGame, formatGameChanges } from './gameText.js';
import { type AssignmentEvent, getOpenSlots, isAssignmentEventCurrent, isFlagReminderCurrent } from './relevance.js';
import type { Assignment, Game, NotificationState, Stub } from './state.js';
import { formatStubPeriod } from './stubBlocks.js';

/** The text for one event. A message consists of one or more notices. */
export interface Notice extends PushMessage {
    type: NotificationEvent['type'];
    /** The game's start or the stub's creation. */
    sortTime: Date;
    earnedCents?: number;
    stub?: Stub;
}

type NoticeText = Pick<Notice, 'title' | 'body'>;

function joinSentences(...sentences: (string | false | null)[]): string {
    return sentences.filter(Boolean).join(' ');
}

function describeAssignmentEvent(state: NotificationState, event: AssignmentEvent, assignment: Assignment, game: Game): NoticeText {
    const { timezone, currency } = state.organization;
    const formatSlot = (slotGame: Game): string => `${assignment.role_name}, ${formatGame(slotGame, timezone)}.`;
    const slot = formatSlot(game);

    switch (event.type) {
        case 'assigned':
            return { title: 'New game to answer', body: slot };
        case 'unassigned':
            return { title: 'You’re no longer on this game', body: formatSlot(applySnapshot(game, event.previous)) };
        case 'game_changed': {
            const changes = formatGameChanges(applySnapshot(game, event.previous), game, timezone);
            const request = canAnswer(assignment) && 'Please accept or decline.';
            return { title: 'Game changed', body: joinSentences(changes, slot, request) };
        }
        case 'game_canceled': {
            const feeCents = assignment.cancellation_fee_cents;
            const fee = feeCents > 0 && `You’ll be paid a cancellation fee of ${formatMoney(feeCents, currency)}.`;
            return { title: 'Game canceled', body: joinSentences(formatSlot(applySnapshot(game, event.previous)), fee) };
        }
        case 'assignment_declined': {
            const reason = assignment.decline_reason && `Reason: “${assignment.decline_reason}”`;
            const body = joinSentences(`${assignment.official_name} declined ${slot}`, reason);
            return { title: 'Assignment declined', body };
        }
        case 'official_left':
            return { title: 'An official has left', body: `${assignment.official_name} left. Open again: ${slot}` };
        case 'confirmation_requested':
            return { title: 'Did you work this game?', body: `${slot} Confirm it to be paid.` };
        case 'game_payable': {
            const pay = assignment.earned_cents > 0 && `You earned ${formatMoney(assignment.earned_cents, currency)}.`;
            return { title: 'Game completed', body: joinSentences(pay, slot) };
        }
        case 'answer_reminder':
            return { title: 'Reminder: a game needs your answer', body: slot };
        case 'game_reminder':
            return { title: 'Reminder: you have a game coming up', body: slot };
    }
}

function getAssignmentTarget({ type }: AssignmentEvent, { id, org_id, game_id, is_current }: Assignment): PushTarget {
    if (type === 'assignment_declined' || type === 'official_left') return { screen: 'game', org_id, id: game_id };
    // The app has no screen for a row that has been replaced.
    return is_current ? { screen: 'assignment', org_id, id } : { screen: 'schedule', org_id };
}

function createAssignmentNotice(state: NotificationState, event: AssignmentEvent): Notice | undefined {
    const assignment = state.assignmentById.get(event.assignment_id);
    const game = assignment && state.gameById.get(assignment.game_id);
    if (!assignment || !game || !isAssignmentEventCurrent(state, event, assignment)) return undefined;

    return {
        ...describeAssignmentEvent(state, event, assignment, game),
        type: event.type,
        target: getAssignmentTarget(event, assignment),
        sortTime: game.starts_at,
        earnedCents: assignment.earned_cents,
    };
}

function createFlagNotice(state: NotificationState, gameId: string): Notice | undefined {
    const game = state.gameById.get(gameId);
    if (!game || !isFlagReminderCurrent(state, game)) return undefined;
    const roleNames = getOpenSlots(state, gameId).map((slot) => slot.role_name);
    return {
        type: 'flag_reminder',
        title: 'A game still needs officials',
        body: `${formatGame(game, state.organization.timezone)}. Open: ${roleNames.join(', ')}.`,
        target: { screen: 'game', org_id: game.org_id, id: game.id },
        sortTime: game.starts_at,
    };
}

function createStubNotice(state: NotificationState, stubId: string): Notice | undefined {
    const stub = state.stubById.get(stubId);
    if (stub?.status !== 'issued') return undefined;
    return {
        type: 'stub_issued',
        title: 'New pay stub',
        body: `${formatMoney(stub.net_cents, stub.currency)} from ${stub.organization_name} for ${formatStubPeriod(stub)}.`,
        target: { screen: 'stub', org_id: stub.org_id, id: stub.id },
        sortTime: stub.created_at,
        stub,
    };
}

function createNotice(state: NotificationState, event: NotificationEvent): Notice | undefined {
    if (event.type === 'stub_issued') return createStubNotice(state, event.stub_id);
    if (event.type === 'flag_reminder') return createFlagNotice(state, event.game_id);
    return createAssignmentNotice(state, event);
}

/** Returns a notice for each event that is still true, earliest game first. */
export function createNotices(state: NotificationState, events: NotificationEvent[]): Notice[] {
    return events
        .flatMap((event) => createNotice(state, event) ?? [])
        .sort((first, second) => first.sortTime.getTime() - second.sortTime.getTime());
}
