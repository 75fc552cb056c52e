export const palette = {
  ink: '#12213B',
  navy: '#16294A',
  navyLight: '#2D426A',
  gold: '#F2BE45',
  cream: '#FBF6EA',
  white: '#FFFFFF',
  sheetScrim: '#0D1830A6',
  shadow: '#12213B14',
} as const;

export const lightColors = {
  background: palette.cream,
  surface: palette.white,
  tint: '#F4E8C8',
  text: palette.ink,
  mutedText: '#3D485C',
  primary: palette.navy,
  onPrimary: palette.white,
  accent: palette.gold,
  controlBorder: '#8F7534',
  divider: '#E4D6B0',
  warning: '#FFE9C2',
  onWarning: '#5C3100',
  danger: '#961B14',
  success: '#14573A',
  imageFrame: palette.navy,
  header: palette.navy,
  headerControl: palette.navyLight,
  onHeader: palette.cream,
};

/** The header background of each topic. The light values match the topics' images. */
export const topicTints: Partial<Record<string, { light: string; dark: string }>> = {
  banking: { light: '#D9E6F7', dark: '#1B3660' },
  health: { light: '#D8EFE2', dark: '#143D38' },
  'council-and-government': { light: '#E8E0F4', dark: '#322B5A' },
  travel: { light: '#FBE0D2', dark: '#4A2D2B' },
  'phone-basics': { light: '#F8EBBF', dark: '#403719' },
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0D1830',
  surface: '#182947',
  tint: '#24395F',
  text: palette.cream,
  mutedText: '#D3D8E3',
  primary: palette.gold,
  onPrimary: palette.ink,
  accent: palette.gold,
  controlBorder: '#8D9BB8',
  divider: palette.navyLight,
  warning: '#4A2E05',
  onWarning: '#FFE2AD',
  danger: '#FFB4AB',
  success: '#8FE0B5',
  imageFrame: '#344B77',
  header: '#1C3155',
  headerControl: '#344B77',
  onHeader: palette.cream,
};
