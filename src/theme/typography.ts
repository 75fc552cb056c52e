export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  semibold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export interface TextVariant {
  baseSize: number;
  weight: FontWeight;
  /** Selects the limits on the scaled size. */
  kind: 'instruction' | 'heading' | 'body';
}

export const textVariants = {
  detail: { baseSize: 17, weight: 'regular', kind: 'body' },
  smallLabel: { baseSize: 17, weight: 'bold', kind: 'body' },
  body: { baseSize: 19, weight: 'regular', kind: 'body' },
  label: { baseSize: 19, weight: 'bold', kind: 'body' },
  lead: { baseSize: 21, weight: 'regular', kind: 'body' },
  input: { baseSize: 23, weight: 'regular', kind: 'body' },
  cardTitle: { baseSize: 21, weight: 'bold', kind: 'heading' },
  sectionTitle: { baseSize: 22, weight: 'bold', kind: 'heading' },
  primaryButton: { baseSize: 23, weight: 'bold', kind: 'heading' },
  compactTitle: { baseSize: 26, weight: 'bold', kind: 'heading' },
  screenTitle: { baseSize: 30, weight: 'bold', kind: 'heading' },
  instruction: { baseSize: 25, weight: 'semibold', kind: 'instruction' },
  explanation: { baseSize: 22, weight: 'regular', kind: 'instruction' },
} satisfies Record<string, TextVariant>;

export type TextVariantName = keyof typeof textVariants;

export const LINE_HEIGHT_RATIO = 1.3;
