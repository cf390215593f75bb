import { ALEX, createPeople, DANA, SAM } from './accounts.js';
import {
    ACCEPTED,
    createDeclinedSlot,
    DANA_ACCEPTED,
    DANA_PENDING,
    PENDING,
    SAM_ACCEPTED,
    SAM_PENDING,
    SUBSTITUTE,
    UNFILLED,
} from './slots.js';
import type { DemoGame, DemoLeague, DemoOrganization } from './types.js';

const FULL_CREW = ['Referee', 'Linesman', 'Linesman'];

const U10: DemoLeague = {
    name: 'U10 Coed',
    durationMin: 60,
    crew: ['Referee'],
    rateCentsByRole: { Referee: 3000 },
    teams: ['Otters', 'Comets', 'Dragons', 'Bobcats'],
};
const U12: DemoLeague = {
    name: 'U12 Girls',
    durationMin: 70,
    crew: ['Referee', 'Scorekeeper'],
    teams: ['Fairview Flash', 'Oak Hill Storm', 'Lakeside Sparks'],
};
const U14: DemoLeague = {
    name: 'U14 Girls',
    durationMin: 80,
    crew: FULL_CREW,
    teams: ['Valley United', 'Eastside Surf', 'Northgate FC', 'Mesa Rush'],
};
const U16: DemoLeague = { name: 'U16 Boys', durationMin: 90, crew: FULL_CREW, teams: ['Hawks', 'Rovers', 'Strikers', 'Atlético'] };
const U19: DemoLeague = {
    name: 'U19 Boys',
    durationMin: 110,
    crew: FULL_CREW,
    rateCentsByRole: { Referee: 6500, Linesman: 4000 },
    teams: ['Fairview SC', 'Canyon Athletic', 'Harbor City'],
};

const RIVERSIDE = { name: 'Riverside Park', address: '1200 River Rd, Fairview, CA', fields: ['Field 1', 'Field 2', 'Field 3'] };
const LINCOLN = { name: 'Lincoln High School', address: '455 Lincoln Ave, Fairview, CA', fields: ['Stadium'] };
const OAK_HILL = { name: 'Oak Hill Sports Complex', address: '88 Quarry Ln, Oak Hill, CA', fields: ['North', 'South'] };

const PAST_GAMES: DemoGame[] = [
    { day: -44, time: '16:00', league: U14, venue: RIVERSIDE, slots: [DANA_ACCEPTED] },
    { day: -44, time: '17:30', league: U10, venue: OAK_HILL },
    { day: -37, time: '17:00', league: U16, venue: LINCOLN, slots: [SAM_ACCEPTED, DANA_ACCEPTED] },
    { day: -36, time: '16:30', league: U12, venue: OAK_HILL },
    { day: -30, time: '16:00', league: U16, venue: RIVERSIDE, slots: [DANA_ACCEPTED] },
    { day: -30, time: '17:30', league: U10, venue: RIVERSIDE, slots: [DANA_ACCEPTED] },
    { day: -27, time: '18:00', league: U19, venue: LINCOLN, slots: [ACCEPTED, DANA_ACCEPTED, SAM_ACCEPTED] },
    { day: -23, time: '16:30', league: U12, venue: OAK_HILL },
    { day: -16, time: '17:00', league: U14, venue: OAK_HILL, slots: [DANA_ACCEPTED] },
    { day: -13, time: '16:00', league: U16, venue: RIVERSIDE, slots: [ACCEPTED, DANA_ACCEPTED] },
    { day: -13, time: '17:30', league: U12, venue: RIVERSIDE, slots: [SAM_ACCEPTED] },
    { day: -9, time: '18:00', league: U19, venue: LINCOLN, slots: [DANA_ACCEPTED] },
    { day: -8, time: '16:30', league: U10, venue: OAK_HILL },
    { day: -5, time: '16:00', league: U16, venue: RIVERSIDE, slots: [DANA_ACCEPTED] },
    { day: -5, time: '17:30', league: U12, venue: OAK_HILL, slots: [SAM_ACCEPTED] },
    { day: -3, time: '17:00', league: U14, venue: OAK_HILL, slots: [DANA_ACCEPTED], cancellationFeePercent: 50 },
    { day: -3, time: '18:00', league: U19, venue: LINCOLN, slots: [ACCEPTED, ACCEPTED, SUBSTITUTE] },
    { day: -2, time: '16:00', league: U14, venue: RIVERSIDE, slots: [ACCEPTED, DANA_ACCEPTED] },
    { day: -2, time: '17:30', league: U10, venue: RIVERSIDE },
    { day: -1, time: '16:00', league: U16, venue: OAK_HILL, slots: [ACCEPTED, SAM_ACCEPTED], needsCompletion: true },
    { day: -1, time: '17:30', league: U12, venue: RIVERSIDE, needsCompletion: true },
];

const UPCOMING_GAMES: DemoGame[] = [
    { day: 0, time: '19:00', league: U19, venue: LINCOLN },
    { day: 1, time: '09:00', league: U10, venue: RIVERSIDE },
    {
        day: 1,
        time: '11:00',
        league: U16,
        venue: RIVERSIDE,
        slots: [ACCEPTED, createDeclinedSlot('Out of town for a family wedding.'), PENDING],
    },
    { day: 1, time: '17:30', league: U12, venue: OAK_HILL, slots: [SAM_ACCEPTED, UNFILLED] },
    {
        day: 2,
        time: '17:00',
        league: U16,
        venue: RIVERSIDE,
        slots: [DANA_PENDING, ACCEPTED, UNFILLED],
        notes: 'Park in the north lot. Check in at the snack bar 20 minutes before kickoff.',
    },
    { day: 2, time: '18:30', league: U10, venue: OAK_HILL },
    { day: 3, time: '16:30', league: U14, venue: OAK_HILL, slots: [ACCEPTED, PENDING] },
    { day: 4, time: '17:00', league: U12, venue: OAK_HILL, slots: [DANA_ACCEPTED], cancellationFeePercent: 0 },
    { day: 4, time: '18:00', league: U19, venue: LINCOLN, slots: [ACCEPTED, SAM_PENDING] },
    { day: 5, time: '17:30', league: U14, venue: OAK_HILL, slots: [ACCEPTED, DANA_PENDING, PENDING] },
    { day: 6, time: '16:00', league: U16, venue: RIVERSIDE, slots: [DANA_ACCEPTED, SAM_ACCEPTED] },
    { day: 6, time: '17:30', league: U10, venue: RIVERSIDE, slots: [DANA_ACCEPTED] },
    { day: 6, time: '18:00', league: U12, venue: OAK_HILL, slots: [PENDING] },
    {
        day: 7,
        time: '18:00',
        league: U19,
        venue: LINCOLN,
        slots: [createDeclinedSlot('Recovering from a sprained ankle.')],
        notes: 'Cup semifinal: extra time and penalties if tied.',
    },
    { day: 8, time: '16:30', league: U12, venue: RIVERSIDE, slots: [createDeclinedSlot('I’m working late that day.', DANA)] },
    { day: 9, time: '17:00', league: U14, venue: RIVERSIDE, slots: [PENDING, PENDING] },
    { day: 10, time: '16:00', league: U10, venue: OAK_HILL, slots: [UNFILLED] },
    { day: 11, time: '17:00', league: U16, venue: OAK_HILL, slots: [SAM_ACCEPTED, UNFILLED, UNFILLED] },
    { day: 12, time: '16:30', league: U12, venue: RIVERSIDE, slots: [PENDING, UNFILLED] },
    { day: 13, time: '16:00', league: U14, venue: RIVERSIDE, slots: [UNFILLED, UNFILLED, UNFILLED] },
    { day: 13, time: '18:00', league: U19, venue: LINCOLN, slots: [DANA_ACCEPTED], notes: 'Cup final. Wear the yellow kit.' },
    { day: 16, time: '17:00', league: U16, venue: RIVERSIDE, slots: [UNFILLED, UNFILLED, UNFILLED] },
    { day: 17, time: '16:30', league: U10, venue: OAK_HILL, slots: [UNFILLED] },
    { day: 20, time: '16:00', league: U14, venue: OAK_HILL, slots: [DANA_ACCEPTED, UNFILLED, UNFILLED] },
    { day: 20, time: '17:30', league: U12, venue: OAK_HILL, slots: [UNFILLED, UNFILLED] },
];

/** An accepted game of Dana's that starts within 24 hours of the local hour `currentHour`. */
function createImminentGame(currentHour: number): DemoGame {
    const start = currentHour < 17 ? { day: 0, time: '18:00' } : { day: 1, time: '16:00' };
    return {
        ...start,
        league: U14,
        venue: RIVERSIDE,
        slots: [DANA_ACCEPTED],
        notes: 'The gate code is 2468. Bring your own flags.',
    };
}

export function describeValleySoccer(currentHour: number): DemoOrganization {
    return {
        name: 'Valley Youth Soccer',
        assigners: [ALEX, SAM],
        namedOfficials: [DANA, SAM],
        rotatingOfficials: createPeople(
            'Marcus Bell',
            'Priya Nair',
            'Tom Keller',
            'Elena Petrova',
            'Jamal Wright',
            'Grace Kim',
            'Luis Navarro',
            'Hannah Weiss',
            'Owen Gallagher',
            'Mei Tanaka',
            'Andre Dubois',
            'Sofia Marino',
            'Ben Adler',
            'Aisha Rahman',
            'Carlos Mendes',
            'Nora Lindqvist',
            'Victor Nguyen',
            'Tessa Brooks',
            'Ian Fraser'
        ),
        openInvites: createPeople('Jordan Lee', 'Maya Castillo'),
        declinedInvites: createPeople('Pete Sandoval'),
        rateCentsByRole: { Referee: 4500, Linesman: 3000, Scorekeeper: 2000 },
        leagues: [U10, U12, U14, U16, U19],
        games: [...PAST_GAMES, createImminentGame(currentHour), ...UPCOMING_GAMES],
        payPeriods: [
            { startDay: -48, endDay: -35, extraLines: [{ kind: 'deduction', label: 'Registration', amount_cents: 1000 }] },
            { startDay: -34, endDay: -21, extraLines: [] },
            {
                startDay: -20,
                endDay: -7,
                extraLines: [
                    { kind: 'fee', label: 'Travel', amount_cents: 1000 },
                    { kind: 'deduction', label: 'Association dues', amount_cents: 500 },
                ],
            },
        ],
    };
}
