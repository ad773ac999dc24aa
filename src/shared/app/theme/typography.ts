import { StyleSheet, type TextStyle } from 'react-native';
import type { Lang } from '../../model/languages';
import { fontFamilyFor, textDirectionStyle } from './script';
import { TYPE } from './tokens';

export type TextVariant = keyof typeof TYPE;

/** Tall scripts are clipped, or crowded, at Latin line heights. */
const EXTRA_LEADING: Partial<Record<Lang, number>> = { hi: 0.25, ar: 0.4, ja: 0.15, zh: 0.15 };

/** Spacing letters apart breaks Arabic joins and the Devanagari headline. */
const hasCapitals = (lang: Lang): boolean => !(lang in EXTRA_LEADING);

const built = new Map<string, TextStyle>();

/** Font, size, line height and direction for a text in `lang`. */
export function typography(variant: TextVariant, lang: Lang, sizePt: number = TYPE[variant].size): TextStyle {
  const key = `${variant} ${lang} ${sizePt}`;
  const known = built.get(key);
  if (known) return known;
  const { face, leading, weight } = TYPE[variant];
  const { style } = StyleSheet.create<{ style: TextStyle }>({
    style: {
      ...textDirectionStyle(lang),
      fontFamily: fontFamilyFor(lang, face),
      fontSize: variant === 'kicker' && !hasCapitals(lang) ? sizePt + 1 : sizePt,
      fontWeight: weight,
      lineHeight: Math.round(sizePt * (leading + (EXTRA_LEADING[lang] ?? 0))),
      ...(variant === 'kicker' && hasCapitals(lang) && { textTransform: 'uppercase', letterSpacing: 0.8 }),
    },
  });
  built.set(key, style);
  return style;
}
