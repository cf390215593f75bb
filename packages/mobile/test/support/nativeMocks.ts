import { WebSocket } from 'ws';

// Node 20 has no WebSocket of its own.
Object.assign(globalThis, { WebSocket });

jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
    getLocales: jest.fn(() => [{ languageTag: 'en-US', currencyCode: 'USD' }]),
    getCalendars: jest.fn(() => [{ timeZone: process.env.TZ, uses24hourClock: false, firstWeekday: 1 }]),
}));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);

// Nothing is laid out in a test. This is the working half of FlashList's own jestSetup.js: a viewport of 30 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 3000 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 3000 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// The test renderer has no native views, and the sheet warns when a scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
