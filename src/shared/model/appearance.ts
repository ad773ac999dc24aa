export const THEME_CHOICES = ['system', 'light', 'dark', 'sepia'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** The reading size at steps 1 to 5. */
export const TEXT_SIZES_PT = [14, 16, 18, 21, 24] as const;
