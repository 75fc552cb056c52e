import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

/** Stops a font-size change from recreating the Activity, which also breaks expo-speech. */
export default function withInPlaceFontChanges(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const changes = new Set(attributes['android:configChanges']?.split('|'));
    ['fontScale', 'density', 'fontWeightAdjustment', 'locale'].forEach((name) => changes.add(name));
    attributes['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });
}
