import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/** expo-task-manager always adds the `fetch` mode. The location task needs only `location`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

export default withoutBackgroundFetch;
