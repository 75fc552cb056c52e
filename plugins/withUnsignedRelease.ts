import type { ExpoConfig } from 'expo/config';
import { withAppBuildGradle } from 'expo/config-plugins';

/**
 * Leaves the Android release unsigned, because Expo's template signs it with a public debug key.
 * The debug build type needs no such line: Gradle gives it `signingConfigs.debug` by default.
 */
export default function withUnsignedRelease(config: ExpoConfig): ExpoConfig {
  return withAppBuildGradle(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    modConfig.modResults.contents = contents.replace(/^.*\bsigningConfigs\.debug\b.*\n/gm, '');
    return modConfig;
  });
}
