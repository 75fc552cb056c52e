import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamilies } from './typography';

export const fontAssets = {
  [fontFamilies.regular]: AtkinsonHyperlegibleNext_400Regular,
  [fontFamilies.semibold]: AtkinsonHyperlegibleNext_600SemiBold,
  [fontFamilies.bold]: AtkinsonHyperlegibleNext_700Bold,
  ...Ionicons.font,
};
