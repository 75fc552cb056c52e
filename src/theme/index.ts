import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export * from './colors';
export * from './spacing';
export * from './typography';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
