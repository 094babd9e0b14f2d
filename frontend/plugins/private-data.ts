import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_NAME = 'no_data_extraction';
const NOTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another phone. These rules do. */
const RULES = { 'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING } };

/** AsyncStorage stops at 6 MB by default. This is a ceiling, and reserves nothing. */
const STORAGE_MB = 256;

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const path = `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/${RULES_NAME}.xml`;
      await XML.writeXMLAsync({ path, xml: RULES });
      return mod;
    },
  ]);

const withManifestRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    // Android 8 and older allow http by default. The debug manifest overrides this for development.
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

const withStorageRoom: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return mod;
  });

/** On Android, gives the user's data room on the phone and keeps it out of backups and off plain http. */
const withPrivateData: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesFile, withManifestRules, withStorageRoom]);

export default withPrivateData;
