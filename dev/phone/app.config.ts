import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import projectConfig from '../../app.config';

// This root only serves JavaScript to a development build, so it needs no native settings.
const { name, slug, scheme, version, platforms, extra } = projectConfig;
const config: ExpoConfig = { name, slug, scheme, version, platforms, extra };

export default config;
