import { createPeople, DANA, SAM } from './accounts.js';
import { ACCEPTED, DANA_ACCEPTED, DANA_PENDING, PENDING, UNFILLED } from './slots.js';
import type { DemoLeague, DemoOrganization } from './types.js';

const OPEN: DemoLeague = {
    name: 'Open Division',
    durationMin: 75,
    crew: ['Referee', 'Umpire', 'Timekeeper'],
    teams: ['Downtown Kings', 'Mill Street', 'Harbor Heat', 'Night Shift'],
};
const OVER_40: DemoLeague = {
    name: 'Over 40',
    durationMin: 60,
    crew: ['Referee', 'Timekeeper'],
    teams: ['Old School', 'Silver Hoops', 'Second Wind'],
};

const CIVIC = { name: 'Civic Center Gym', address: '30 Market St, Fairview, CA', fields: ['Court A', 'Court B'] };
const WESTSIDE = { name: 'Westside Rec Center', address: '710 Alder St, Fairview, CA', fields: ['Main Court'] };

export const METRO_BASKETBALL: DemoOrganization = {
    name: 'Metro Adult Basketball',
    assigners: [SAM],
    namedOfficials: [DANA],
    rotatingOfficials: createPeople('Renee Coleman', 'Dmitri Volkov', 'Keisha Grant', 'Paul Yamada'),
    openInvites: createPeople('Chris Doyle'),
    declinedInvites: [],
    rateCentsByRole: { Referee: 5500, Umpire: 5000, Timekeeper: 2200 },
    leagues: [OPEN, OVER_40],
    games: [
        { day: -25, time: '19:00', league: OPEN, venue: CIVIC, slots: [DANA_ACCEPTED] },
        { day: -18, time: '19:30', league: OVER_40, venue: WESTSIDE },
        { day: -11, time: '19:00', league: OPEN, venue: CIVIC, slots: [ACCEPTED, DANA_ACCEPTED] },
        { day: -4, time: '19:00', league: OPEN, venue: CIVIC, slots: [DANA_ACCEPTED] },
        { day: -1, time: '19:30', league: OVER_40, venue: WESTSIDE, needsCompletion: true },
        { day: 1, time: '19:30', league: OVER_40, venue: WESTSIDE },
        { day: 3, time: '19:00', league: OPEN, venue: CIVIC, slots: [ACCEPTED, DANA_ACCEPTED], notes: 'Use the Market St door.' },
        { day: 5, time: '19:30', league: OVER_40, venue: WESTSIDE, slots: [PENDING] },
        { day: 9, time: '19:00', league: OPEN, venue: CIVIC, slots: [DANA_PENDING] },
        { day: 10, time: '20:15', league: OPEN, venue: CIVIC, slots: [ACCEPTED, UNFILLED] },
        { day: 12, time: '19:30', league: OVER_40, venue: WESTSIDE, slots: [UNFILLED, UNFILLED] },
        { day: 17, time: '19:00', league: OPEN, venue: CIVIC, slots: [UNFILLED, UNFILLED, UNFILLED] },
    ],
    payPeriods: [{ startDay: -30, endDay: -6, extraLines: [{ kind: 'fee', label: 'Parking', amount_cents: 800 }] }],
};
