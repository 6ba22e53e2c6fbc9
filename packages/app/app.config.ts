import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** The store identifier, and the scheme of the sign-in redirect. */
const appId = 'com.example.aigateway';
const { EXPO_PUBLIC_GATEWAY_URL: gatewayUrl, EXPO_PROJECT_ID: projectId, GOOGLE_SERVICES_FILE } = process.env;

if (gatewayUrl && !/^(https:\/\/.|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?\/?$)/.test(gatewayUrl)) {
    throw new Error('EXPO_PUBLIC_GATEWAY_URL must start with https://, since prompts travel to it unmasked');
}

const config: ExpoConfig = {
    name: 'AI Gateway',
    slug: 'ai-gateway',
    version,
    scheme: appId,
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: appId,
        supportsTablet: true,
        infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
        package: appId,
        allowBackup: false,
        googleServicesFile: GOOGLE_SERVICES_FILE,
        adaptiveIcon: {
            foregroundImage: './assets/adaptiveIcon.png',
            monochromeImage: './assets/monochromeIcon.png',
            backgroundColor: '#000000',
        },
        // Expo's template and libraries ask for these. The system's file picker needs none of them.
        blockedPermissions: [
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
        ],
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
        [
            'expo-splash-screen',
            {
                image: './assets/splashLight.png',
                imageWidth: 96,
                backgroundColor: '#FFFFFF',
                dark: { image: './assets/splashDark.png', backgroundColor: '#212121' },
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-notifications', { icon: './assets/notificationIcon.png', color: '#0062CC' }],
    ],
    updates: { enabled: false },
    extra: projectId ? { eas: { projectId } } : {},
    experiments: { baseUrl: '/app' },
};

export default config;
