import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors, topicTints } from './colors';

export * from './colors';
export * from './spacing';
export * from './typography';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** A topic that an editor added has the default tint. */
export function useTopicTint(topicId: string): string {
  const { tint } = useColors();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return topicTints[topicId]?.[scheme] ?? tint;
}
