import '@/configure';
import { configure } from '@testing-library/react-native';

// A first render compiles what React Native loads lazily, which takes far more than the default second on a slow machine.
configure({ asyncUtilTimeout: 30_000 });

// A toast stays until the next test, so that a slow one can't miss it.
jest.mock('@/dialogs/toast', () => {
    const actual = jest.requireActual('@/dialogs/toast');
    return { ...actual, toast: (message: string) => actual.useToastStore.setState({ message }) };
});

// Each of these stands in for native code, which Jest can't run.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
    ...require('react-native-reanimated/mock'),
    useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheet'));
jest.mock('expo-secure-store', () => require('./keychain'));
jest.mock('expo-constants', () => ({
    __esModule: true,
    ...jest.requireActual('expo-constants'),
    default: { expoConfig: require('../../app.config').default },
}));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo/fetch', () => ({ fetch: (...args: unknown[]) => require('./standInGateway').standIn.fetch(...args) }));

// Loaded late, so that a test file's own mocks are in place first.
beforeEach(() => require('./renderScreen').resetApp());
afterAll(() => require('./renderScreen').resetApp());
