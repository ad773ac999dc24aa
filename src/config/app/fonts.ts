/** Only Android needs a font of ours. */
export const loadFonts = (): Promise<void> => Promise.resolve();
