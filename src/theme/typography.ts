export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  semibold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export interface TextVariant {
  baseSize: number;
  weight: FontWeight;
  /** Selects the size ceiling. Control labels, headings and notices are `label`. */
  kind: 'reading' | 'label';
}

export const textVariants = {
  caption: { baseSize: 17, weight: 'regular', kind: 'reading' },
  body: { baseSize: 19, weight: 'regular', kind: 'reading' },
  lead: { baseSize: 22, weight: 'regular', kind: 'reading' },
  instruction: { baseSize: 25, weight: 'semibold', kind: 'reading' },
  detail: { baseSize: 17, weight: 'regular', kind: 'label' },
  smallLabel: { baseSize: 17, weight: 'bold', kind: 'label' },
  label: { baseSize: 19, weight: 'bold', kind: 'label' },
  cardTitle: { baseSize: 21, weight: 'bold', kind: 'label' },
  sectionTitle: { baseSize: 22, weight: 'bold', kind: 'label' },
  primaryButton: { baseSize: 23, weight: 'bold', kind: 'label' },
  input: { baseSize: 23, weight: 'regular', kind: 'label' },
  compactTitle: { baseSize: 26, weight: 'bold', kind: 'label' },
  screenTitle: { baseSize: 30, weight: 'bold', kind: 'label' },
} satisfies Record<string, TextVariant>;

export type TextVariantName = keyof typeof textVariants;

export const LINE_HEIGHT_RATIO = 1.3;
