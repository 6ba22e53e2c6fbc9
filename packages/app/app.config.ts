import type { ExpoConfig } from 'expo/config';

const appId = 'com.example.aigateway';

const config: ExpoConfig = {
    name: 'AI Gateway',
    slug: 'ai-gateway',
    version: '0.1.0',
    scheme: appId,
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: appId, supportsTablet: true },
    android: { package: appId, allowBackup: false },
    web: { output: 'single' },
    experiments: { baseUrl: '/app' },
};

export default config;
