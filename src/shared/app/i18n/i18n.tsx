import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { directionOf, type Direction, type Lang } from '../../model/languages';
import { formatDate, type DateStyle } from './dates';
import { formatLocale, translate, type Message, type MessageValues } from './message';

export interface I18n {
  /** The language of the interface. */
  lang: Lang;
  direction: Direction;
  t(message: Message, values?: MessageValues): string;
  formatDate(time: string | number, style: DateStyle): string;
  formatNumber(value: number): string;
}

function i18nFor(lang: Lang): I18n {
  let numbers: Intl.NumberFormat | undefined;
  return {
    lang,
    direction: directionOf(lang),
    t: (message, values) => translate(lang, message, values),
    formatDate: (time, style) => formatDate(lang, time, style),
    formatNumber: (value) => (numbers ??= new Intl.NumberFormat(formatLocale(lang))).format(value),
  };
}

const I18nContext = createContext(i18nFor('en'));

export function I18nProvider({ lang, children }: { lang: Lang; children: ReactNode }): ReactElement {
  return <I18nContext value={useMemo(() => i18nFor(lang), [lang])}>{children}</I18nContext>;
}

export const useI18n = (): I18n => useContext(I18nContext);
