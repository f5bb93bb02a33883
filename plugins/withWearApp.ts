import { type ConfigPlugin, withSettingsGradle } from 'expo/config-plugins';

const WEAR_PROJECT_SETTINGS = `
include ':wear'
project(':wear').projectDir = new File(rootDir, '../watch/wear')
`;

/** Adds watch/wear to the Android build. It reads its id, version and signing key from `:app`. */
const withWearApp: ConfigPlugin = (config) =>
  withSettingsGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(WEAR_PROJECT_SETTINGS)) {
      modConfig.modResults.contents += WEAR_PROJECT_SETTINGS;
    }
    return modConfig;
  });

export default withWearApp;
