import { ACCOUNTS, failRequests, type Scene, tapControl } from '../scene';

export const scenes: Scene[] = [
    { name: 'view-switcher', account: ACCOUNTS.both, path: '/', interact: (page) => tapControl(page, /Switch role/) },
    { name: 'launch-error', account: ACCOUNTS.official, path: '/', setUp: failRequests('/sync') },
    { name: 'not-found', account: ACCOUNTS.official, path: '/no-such-page' },
];
