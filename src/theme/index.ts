import { createContext, useContext } from 'react';

import { type Colors, darkColors, lightColors, topicTints } from './colors';

export * from './colors';
export * from './spacing';
export * from './typography';

export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useColors(): Colors {
  return useContext(ColorSchemeContext) === 'dark' ? darkColors : lightColors;
}

/** A topic that an editor added has the default tint. */
export function useTopicTint(topicId: string): string {
  const { tint } = useColors();
  const scheme = useContext(ColorSchemeContext);
  return topicTints[topicId]?.[scheme] ?? tint;
}
