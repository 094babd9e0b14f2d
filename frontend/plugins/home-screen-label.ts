import { AndroidConfig, withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** The full name would be cut off under the icon. */
const withHomeScreenLabel: ConfigPlugin<string> = (config, label) => {
  const labelled = withInfoPlist(config, (mod) => {
    mod.modResults.CFBundleDisplayName = label;
    return mod;
  });
  return withAndroidManifest(labelled, (mod) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$['android:label'] = label;
    return mod;
  });
};

export default withHomeScreenLabel;
