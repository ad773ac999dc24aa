import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { TEXT_SIZES_PT, type ThemeChoice } from '../../model/appearance';
import { PALETTES, TYPE, type Palette } from './tokens';

interface Theme {
  colors: Palette;
  /** For the reader and for cards. */
  readingSizePt: number;
}

const ThemeContext = createContext<Theme>({ colors: PALETTES.light, readingSizePt: TYPE.reading.size });

interface ThemeProviderProps {
  choice: ThemeChoice;
  textSize: number;
  children: ReactNode;
}

export function ThemeProvider({ choice, textSize, children }: ThemeProviderProps): ReactElement {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colors = PALETTES[choice === 'system' ? deviceScheme : choice];
  const readingSizePt = TEXT_SIZES_PT[textSize - 1] ?? TYPE.reading.size;
  const theme = useMemo(() => ({ colors, readingSizePt }), [colors, readingSizePt]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook that gives these styles in the current palette. Each palette's are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
): () => Styles {
  const built = new Map<Palette, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles = built.get(colors) ?? StyleSheet.create(describe(colors));
    built.set(colors, styles);
    return styles;
  };
}
