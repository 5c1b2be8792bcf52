import type { ExpoConfig } from 'expo/config';
import { withMainActivity } from 'expo/config-plugins';
import { require as requireTypeScript } from 'tsx/cjs/api';

declare const __filename: string;

// Expo compiles this file, but not what it imports.
const { colors }: typeof import('./constants/theme') = requireTypeScript(
  './constants/theme',
  __filename,
);

const appId = process.env.APP_ID ?? 'org.employeeleave.app';

const config: ExpoConfig = {
  name: 'Employee Leave',
  slug: 'employee-leave',
  scheme: 'employee-leave',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  backgroundColor: colors.page,
  ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
    },
    // Expo's template, netinfo and secure-store ask for these, for features that the app leaves out.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: {
    output: 'single',
    lang: 'en-GB',
    description: 'Request, track and approve time off',
    themeColor: colors.navy,
    favicon: './assets/favicon.png',
  },
  plugins: [
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your profile. Only the one you pick is uploaded.',
        cameraPermission: 'Take a photo for your profile.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: colors.navy },
    ],
  ],
  experiments: { baseUrl: '/app' },
};

// Android pictures the app before JavaScript can blank it, and shows that picture ahead of the lock.
const NO_PICTURE = 'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

export default withMainActivity(config, (project) => {
  const activity = project.modResults;
  if (!activity.contents.includes(NO_PICTURE)) {
    activity.contents = activity.contents.replace(/super\.onCreate\(.*\)/, `$&\n    ${NO_PICTURE}`);
  }
  return project;
});
