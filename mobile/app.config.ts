import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fruit Auction',
  slug: 'fruit-auction',
  scheme: 'fruitauction',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'in.fruitauction.app', supportsTablet: true },
  android: { package: 'in.fruitauction.app' },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    'expo-secure-store',
    '@react-native-community/datetimepicker',
  ],
  extra: { serverUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
