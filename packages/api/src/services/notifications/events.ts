/** The values that a change notification compares. `starts_at` is ISO 8601, since events are stored as JSON. */
export interface GameSnapshot {
    starts_at: string;
    duration_min: number;
    venue_name: string;
    playing_field_name: string | null;
}

/**
 * Something that a user is told. Events hold ids and no text: the message is composed at delivery,
 * when an event that is no longer true is dropped.
 */
export type NotificationEvent =
    | { type: 'assigned'; assignment_id: string }
    // `previous` is the game before the write, as the official knew it.
    | { type: 'unassigned'; assignment_id: string; previous: GameSnapshot }
    | { type: 'game_changed'; assignment_id: string; previous: GameSnapshot }
    | { type: 'game_canceled'; assignment_id: string; previous: GameSnapshot }
    | { type: 'assignment_declined'; assignment_id: string }
    | { type: 'official_left'; assignment_id: string }
    | { type: 'confirmation_requested'; assignment_id: string }
    | { type: 'game_payable'; assignment_id: string }
    | { type: 'stub_issued'; stub_id: string }
    | { type: 'answer_reminder'; assignment_id: string }
    | { type: 'game_reminder'; assignment_id: string }
    | { type: 'flag_reminder'; game_id: string };

/** Everything that one write has to tell one user. It becomes one message. */
export interface NotificationPayload {
    org_id: string;
    user_id: string;
    /** The user who made the change, for Reply-To. Null for scheduled reminders. */
    actor_id: string | null;
    events: NotificationEvent[];
}
