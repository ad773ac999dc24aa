import { IntlMessageFormat } from 'intl-messageformat';
import type { Lang } from '../../model/languages';

/** One piece of interface text in ICU syntax. The type makes a missing language a compile error. */
export type Message = Readonly<Record<Lang, string>>;
export type Messages = Record<string, Message>;
export type MessageValues = Record<string, string | number>;

/** News in Arabic is set with Western digits in most of the world, so the interface matches it. */
export const formatLocale = (lang: Lang): string => (lang === 'ar' ? 'ar-u-nu-latn' : lang);

const compiled = new Map<string, IntlMessageFormat>();

export function translate(lang: Lang, message: Message, values?: MessageValues): string {
  if (!values) return message[lang];
  const key = `${lang} ${message[lang]}`;
  const format = compiled.get(key) ?? new IntlMessageFormat(message[lang], formatLocale(lang), {}, { ignoreTag: true });
  compiled.set(key, format);
  return String(format.format(values));
}
