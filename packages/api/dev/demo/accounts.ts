import type { Person } from './types.js';

export const ALEX = { label: 'Assigner', display_name: 'Alex Rivera', email: 'alex@example.com' };
export const DANA = { label: 'Official', display_name: 'Dana Ortiz', email: 'dana@example.com' };
export const SAM = { label: 'Both', display_name: 'Sam Okafor', email: 'sam@example.com' };

/** The accounts that the dev app offers for one-tap sign-in. */
export const DEMO_ACCOUNTS = [ALEX, DANA, SAM];

/** "Marcus Bell" gets the address marcus.bell@example.com. */
export function createPeople(...names: string[]): Person[] {
    return names.map((name) => ({ display_name: name, email: `${name.toLowerCase().replaceAll(' ', '.')}@example.com` }));
}
