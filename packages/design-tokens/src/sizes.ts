export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

/** The least height of whatever can be tapped: anywhere, and on the Run screen. */
export const touchTargets = { touch: 44, glove: 56 } as const;

export const radii = { field: 14, card: 18, sheet: 24 } as const;

/** One family a weight, because Android can't pick a weight from a font loaded at run time. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  countdown: { fontSize: 48, lineHeight: 56 },
  title: { fontSize: 28, lineHeight: 34 },
  heading: { fontSize: 19, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;
