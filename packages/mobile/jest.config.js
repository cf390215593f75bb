const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@gorhom',
    '@reduxjs/toolkit',
    'immer',
    'react-redux',
    '@shopify/flash-list',
    '@formatjs',
];

function createProject(platform) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
        resolver: 'react-native-worklets/jest/resolver.js',
        moduleNameMapper: {
            // The Node build of axios sends real requests to the test server.
            '^axios$': require.resolve('axios'),
            // The entry that Metro uses; the worklets of the CommonJS build capture all of react-native.
            '^@gorhom/bottom-sheet$': require.resolve('@gorhom/bottom-sheet/src/index.ts'),
        },
        transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`, '/node_modules/react-native-reanimated/plugin/'],
        setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.ts'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    };
}

module.exports = {
    projects: [createProject('ios'), createProject('android')],
    // The default leaves one core idle, which halves the speed on two cores.
    maxWorkers: Math.min(availableParallelism(), 4),
    globalSetup: '<rootDir>/test/support/globalSetup.ts',
    globalTeardown: '<rootDir>/test/support/globalTeardown.ts',
    testTimeout: 120_000,
    workerIdleMemoryLimit: '1500MB',
};
