const untranspiled = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@gorhom',
    'marked',
    'react-syntax-highlighter',
    'refractor',
    'hast',
    'parse-entities',
    'character-',
    'is-',
    'decode-named-character-reference',
    'property-information',
    'comma-separated-tokens',
    'space-separated-tokens',
];

module.exports = {
    // With an empty cache, the first test also waits for React Native to be compiled.
    testTimeout: 120_000,
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/sources/**/*.test.tsx'],
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/sources/$1' },
        setupFiles: ['react-native-gesture-handler/jestSetup', 'react-native-unistyles/mocks'],
        setupFilesAfterEnv: ['<rootDir>/sources/testing/setup.ts'],
        transformIgnorePatterns: [
            `/node_modules/(?!(${untranspiled.join('|')}))`,
            '/node_modules/react-native-reanimated/plugin/',
            '/node_modules/@react-native/babel-preset/',
        ],
    })),
};
