import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { version } from '../package.json';

const FRONTEND = join(import.meta.dirname, '../frontend');
const RELEASE = {
  APP_RELEASE: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.org',
  REPORT_EMAIL: 'reports@example.org',
};
const LAN_API = 'http://192.168.1.20:8080';

/** Passes on none of the developer's own settings. */
async function runJson(script: string, args: string[], settings: Record<string, string> = {}) {
  const { PATH, HOME } = process.env;
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...args, '--json'], {
    cwd: FRONTEND,
    env: { PATH, HOME, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings },
  });
  return JSON.parse(stdout);
}

const introspect = (settings: Record<string, string>) =>
  runJson('../node_modules/expo/bin/cli', ['config', '--type', 'introspect'], settings);

async function autolinked(
  platform: string,
): Promise<{ packageName: string; projects?: { sourceDir: string }[] }[]> {
  return (await runJson('../node_modules/expo/bin/autolinking', ['resolve', '--platform', platform])).modules;
}

describe('a release', () => {
  let config: Awaited<ReturnType<typeof introspect>>;
  const ios = () => config._internal.modResults.ios;
  const android = () => config._internal.modResults.android;
  const application = () => android().manifest.manifest.application[0];

  beforeAll(async () => {
    config = await introspect({
      ...RELEASE,
      APPLE_BUNDLE_ID: 'org.example.apple',
      GOOGLE_PACKAGE_NAME: 'org.example.google',
      PRO_PRODUCT_ID: 'lifetime',
      APP_BUILD_NUMBER: '7',
      MODEL_PROVIDER: 'Example AI',
    });
  }, 60_000);

  test('carries its settings', () => {
    expect(config).toMatchObject({
      version,
      ios: { bundleIdentifier: 'org.example.apple', buildNumber: '7' },
      android: { package: 'org.example.google', versionCode: 7 },
      extra: {
        apiUrl: RELEASE.EXPO_PUBLIC_API_URL,
        reportEmail: RELEASE.REPORT_EMAIL,
        modelProvider: 'Example AI',
        productId: 'lifetime',
        preview: false,
      },
    });
  });

  test('is dark and portrait, with a short label', () => {
    expect(ios().infoPlist).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      CFBundleDisplayName: 'Nurse Prep',
    });
    expect(application().activity[0].$).toMatchObject({
      'android:screenOrientation': 'portrait',
      'android:label': 'Nurse Prep',
    });
  });

  test('keeps Google Play’s purchase sheet open while she visits her bank’s app', () => {
    expect(application().activity[0].$['android:launchMode']).toBe('singleTop');
  });

  test('starts in a scene, as the iOS 27 SDK demands', () => {
    expect(ios().infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test('has every image that it names', () => {
    const images = new Set(JSON.stringify(config).match(/\.\/assets\/images\/[\w-]+\.png/g));
    expect(images.size).toBe(5);
    expect([...images].filter((image) => !existsSync(join(FRONTEND, image)))).toEqual([]);
  });

  test('allows no plain http', () => {
    expect(ios().infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(application().$['android:usesCleartextTraffic']).toBe('false');
  });

  test('keeps data out of backups, with room for years of it', () => {
    expect(ios().infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(application().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_data_extraction',
    });
    expect(android().gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('asks iOS for no entitlement, background mode or protected resource', () => {
    expect(ios().entitlements).toEqual({});
    expect(
      Object.keys(ios().infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
    ).toEqual([]);
  });

  test('asks Android only for what it uses, counting the Expo modules’ own manifests', async () => {
    const own: { $: Record<string, string> }[] = android().manifest.manifest['uses-permission'];
    const blocked = own.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
    const fromModules = (await autolinked('android'))
      .flatMap(({ projects }) => projects ?? [])
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
      .map(([, name]) => name);
    const asked = new Set([...own.map(({ $ }) => $['android:name']), ...fromModules]);
    expect([...asked].filter((name) => !blocked.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });
});

test.each([
  ['no API address', { ...RELEASE, EXPO_PUBLIC_API_URL: '' }, 'EXPO_PUBLIC_API_URL'],
  ['an http address', { ...RELEASE, EXPO_PUBLIC_API_URL: LAN_API }, 'EXPO_PUBLIC_API_URL'],
  ['no report address', { ...RELEASE, REPORT_EMAIL: ' ' }, 'REPORT_EMAIL'],
  ['the preview setting', { ...RELEASE, APP_PREVIEW: '1' }, 'APP_PREVIEW'],
  ['an EAS production profile and no settings', { EAS_BUILD_PROFILE: 'production-ios' }, 'REPORT_EMAIL'],
])('a release with %s is refused', async (_, settings, named) => {
  await expect(introspect(settings)).rejects.toThrow(new RegExp(`cannot be released.*${named}`));
});

test('only development is given an http address', async () => {
  const preview = { EXPO_PUBLIC_API_URL: LAN_API, APP_PREVIEW: '1' };
  expect((await introspect(preview)).extra).toMatchObject({ apiUrl: LAN_API, preview: true });
  expect((await introspect({ ...preview, NODE_ENV: 'production' })).extra).not.toHaveProperty('apiUrl');
});

test.each([
  ['apple', { pods: [{ podName: 'StoreBilling' }], modules: [{ class: 'StoreBillingModule' }] }],
  ['android', { projects: [{ modules: [{ classifier: 'expo.modules.storebilling.StoreBillingModule' }] }] }],
])('autolinking finds the billing module for %s', async (platform, expected) => {
  const modules = await autolinked(platform);
  expect(modules.find(({ packageName }) => packageName === 'store-billing')).toMatchObject(expected);
});
