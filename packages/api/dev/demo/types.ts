import type { LineInput } from '../../src/schemas/stub.schema.js';

export interface Person {
    display_name: string;
    email: string;
}

export interface DemoLeague {
    name: string;
    durationMin: number;
    /** The role name of each slot. */
    crew: string[];
    rateCentsByRole?: Record<string, number>;
    teams: string[];
}

interface DemoVenue {
    name: string;
    address: string;
    fields: string[];
}

export interface DemoSlot {
    /** A `substitute` works the game and stays pending. */
    state: 'accepted' | 'pending' | 'declined' | 'unfilled' | 'substitute';
    /** By default, the next of the organization's rotating officials. */
    official?: Person;
    declineReason?: string;
}

export interface DemoGame {
    /** Days from today. */
    day: number;
    time: string;
    league: DemoLeague;
    venue: DemoVenue;
    /** The first slots of the league's crew. The remaining ones are accepted. */
    slots?: DemoSlot[];
    notes?: string;
    /** Cancels the game. */
    cancellationFeePercent?: number;
    /** Leaves a past game unconfirmed. All other past games are completed. */
    needsCompletion?: boolean;
}

export interface DemoPayPeriod {
    startDay: number;
    endDay: number;
    /** The fees and deductions on every stub of the period. */
    extraLines: LineInput[];
}

export interface DemoOrganization {
    name: string;
    /** The first one creates the organization. */
    assigners: [Person, ...Person[]];
    /** Officials who get only the slots that name them. */
    namedOfficials: Person[];
    rotatingOfficials: Person[];
    openInvites: Person[];
    declinedInvites: Person[];
    rateCentsByRole: Record<string, number>;
    leagues: DemoLeague[];
    games: DemoGame[];
    payPeriods: DemoPayPeriod[];
}
