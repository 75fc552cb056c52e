import assert from 'node:assert';

import type { ExpoConfig } from 'expo/config';
import { withMainActivity } from 'expo/config-plugins';

/** Matches the method up to its closing brace, which is the first one indented by two spaces. */
const METHOD_PATTERN = /override fun invokeDefaultOnBackPressed\(\) \{.*?\n {2}\}/s;

const METHOD_SOURCE = `override fun invokeDefaultOnBackPressed() {
    if (!moveTaskToBack(false)) {
      super.invokeDefaultOnBackPressed()
    }
  }`;

/**
 * Makes Back on the first screen move the task to the background. Android 12 and later otherwise
 * finish an Activity that a link launched, and expo-speech then stays shut down in that process.
 */
export default function withMoveTaskToBack(config: ExpoConfig): ExpoConfig {
  return withMainActivity(config, (modConfig) => {
    const { contents, path } = modConfig.modResults;
    assert.match(contents, METHOD_PATTERN, `${path} has no invokeDefaultOnBackPressed method`);
    modConfig.modResults.contents = contents.replace(METHOD_PATTERN, METHOD_SOURCE);
    return modConfig;
  });
}
