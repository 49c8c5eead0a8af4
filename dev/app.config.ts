import path from 'node:path';

import { getConfig, type ExpoConfig } from 'expo/config';

const { name, slug, scheme, version, orientation, userInterfaceStyle } = getConfig(
  path.resolve(__dirname, '..'),
  { skipPlugins: true },
).exp;

// Native settings come from the root configuration, from which the development build is made.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
};

export default config;
