import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** With Expo's `singleTask`, coming back by the app's icon from a bank's app closes Google Play's purchase sheet. */
const withPurchaseSafeLaunch: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$['android:launchMode'] = 'singleTop';
    return mod;
  });

export default withPurchaseSafeLaunch;
