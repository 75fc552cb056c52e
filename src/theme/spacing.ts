export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { control: 16, panel: 20, sheet: 28, pill: 999 } as const;

export const sizes = { minTarget: 56, primaryButton: 64, maxContentWidth: 640 } as const;

/** The centred column that holds a screen's content. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;
