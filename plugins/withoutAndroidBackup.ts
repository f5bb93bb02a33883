import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

/** Android backs each domain up separately: excluding `root` does not exclude the others. */
const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

function writeExtractionRules(androidDirectory: string): Promise<void> {
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  return XML.writeXMLAsync({
    path: path.join(androidDirectory, 'app/src/main/res/xml', `${RULES_RESOURCE_NAME}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
  });
}

/**
 * Keeps the app's data out of cloud backup and device-to-device transfer. From Android 12,
 * `allowBackup: false` stops only the first.
 */
const withoutAndroidBackup: ConfigPlugin = (config) => {
  config.android = { ...config.android, allowBackup: false };

  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeExtractionRules(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
};

export default withoutAndroidBackup;
