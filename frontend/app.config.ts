import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const NAME = 'Nursing Interview Practice';
const STORE_ID = 'com.nursinginterviewpractice.app';
const BLACK = '#000000';
const IMAGES = './assets/images';

/** Expo's template and the libraries ask for these, and the app uses none of them. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Push messages and install tracking, which come with expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the same library.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

const apiUrl = setting('EXPO_PUBLIC_API_URL');
const reportEmail = setting('REPORT_EMAIL');
const isHttps = apiUrl !== undefined && /^https:\/\//.test(apiUrl) && URL.canParse(apiUrl);
const isRelease = setting('APP_RELEASE') === '1' || /prod/i.test(setting('EAS_BUILD_PROFILE') ?? '');
const isDevelopment = !isRelease && setting('NODE_ENV') === 'development';

function checkRelease(): void {
  const problems = [
    !isHttps && 'Set EXPO_PUBLIC_API_URL to the API’s https address.',
    !/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(reportEmail ?? '') &&
      'Set REPORT_EMAIL to the address that receives reports of bad feedback.',
    setting('APP_PREVIEW') && 'Unset APP_PREVIEW.',
  ].filter(Boolean);
  if (problems.length > 0) throw new Error(`This cannot be released. ${problems.join(' ')}`);
}

if (isRelease) checkRelease();

const config: ExpoConfig = {
  name: NAME,
  slug: 'nursing-interview-practice',
  scheme: 'nursinginterviewpractice',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: `${IMAGES}/icon.png`,
  ios: {
    bundleIdentifier: setting('APPLE_BUNDLE_ID') ?? STORE_ID,
    buildNumber: setting('APP_BUILD_NUMBER') ?? '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      // A development build loads its JavaScript from the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
    },
  },
  android: {
    package: setting('GOOGLE_PACKAGE_NAME') ?? STORE_ID,
    versionCode: Number(setting('APP_BUILD_NUMBER') ?? 1),
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/adaptive-icon.png`,
      monochromeImage: `${IMAGES}/adaptive-icon.png`,
      backgroundColor: BLACK,
    },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: 'single', favicon: `${IMAGES}/favicon.png`, backgroundColor: BLACK, themeColor: BLACK },
  plugins: [
    // Native changes run in reverse order, so ours come first and have the last word.
    './plugins/private-data.ts',
    './plugins/local-notifications.ts',
    './plugins/purchase-safe-launch.ts',
    ['./plugins/home-screen-label.ts', 'Nurse Prep'],
    // An app that is built with the iOS 27 SDK must use scenes, or it stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: `${IMAGES}/splash.png`, imageWidth: 180, backgroundColor: BLACK }],
    ['expo-notifications', { icon: `${IMAGES}/notification-icon.png`, color: '#A855F7' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
  experiments: { reactCompiler: true },
  extra: {
    // Only development is ever told of a plain http address.
    apiUrl: isHttps || isDevelopment ? apiUrl : undefined,
    reportEmail,
    modelProvider: setting('MODEL_PROVIDER'),
    preview: setting('APP_PREVIEW') === '1',
    productId: setting('PRO_PRODUCT_ID') ?? 'pro_lifetime',
  },
};

export default config;
