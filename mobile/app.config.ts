import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Employee Leave',
  slug: 'employee-leave',
  scheme: 'employee-leave',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single', lang: 'en-GB', themeColor: '#0a1c63' },
  experiments: { baseUrl: '/app' },
};

export default config;
