import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';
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
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  backgroundColor: colors.page,
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Reach your organisation's leave server when it is on this network.",
    },
  },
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
    // Built with Xcode 27, an app without scenes is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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

const withoutRecentsPicture: ConfigPlugin = (app) =>
  withMainActivity(app, (project) => {
    const activity = project.modResults;
    if (!activity.contents.includes(NO_PICTURE)) {
      activity.contents = activity.contents.replace(
        /super\.onCreate\(.*\)/,
        `$&\n    ${NO_PICTURE}`,
      );
    }
    return project;
  });

// An open share sheet would stay above the lock with a code or a file in it. JavaScript cannot close one.
const CLOSE_SHARE_SHEET = `
    _ = NotificationCenter.default.addObserver(
      forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: .main
    ) { [weak self] _ in
      var shown = self?.window?.rootViewController
      while let controller = shown, !(controller is UIActivityViewController) {
        shown = controller.presentedViewController
      }
      shown?.presentingViewController?.dismiss(animated: false)
    }
`;

const withShareSheetClosing: ConfigPlugin = (app) =>
  withAppDelegate(app, (project) => {
    const delegate = project.modResults;
    if (!delegate.contents.includes(CLOSE_SHARE_SHEET)) {
      delegate.contents = delegate.contents.replace(
        /\n +return super\.application\(application, didFinishLaunching/,
        `${CLOSE_SHARE_SHEET}$&`,
      );
    }
    return project;
  });

// The app is in English, and a phone set to Arabic would mirror it, keypad included.
const withLeftToRight: ConfigPlugin = (app) =>
  withAndroidManifest(app, (project) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
    application.$['android:supportsRtl'] = 'false';
    // A library that declares true would otherwise stop the manifests from merging.
    application.$['tools:replace'] = 'android:supportsRtl';
    return project;
  });

export default withLeftToRight(withShareSheetClosing(withoutRecentsPicture(config)));
