import { readdirSync } from 'node:fs';
import { IntlMessageFormat } from 'intl-messageformat';
import { LANGUAGES } from '../../model/languages';
import { translate } from './message';

const MESSAGES = readdirSync(`${__dirname}/messages`).flatMap((file) =>
  Object.values(require(`./messages/${file}`)).flatMap((table) =>
    Object.entries(table).map(([key, message]) => ({ name: `${file} ${key}`, message })),
  ),
);

const flattened = (parts) =>
  parts.flatMap((part) => [part, ...Object.values(part.options ?? {}).flatMap(({ value }) => flattened(value))]);

const partsOf = (text) => flattened(new IntlMessageFormat(text, 'en', {}, { ignoreTag: true }).getAst());

const LITERAL = 0;

function placeholdersOf(text) {
  const named = partsOf(text).filter(({ type, value }) => type !== LITERAL && value);
  return [...new Set(named.map(({ value }) => value))].sort();
}

/** The forms that counts below a million take. French, Spanish and Portuguese have one more for millions. */
function formsOf(lang) {
  const rules = new Intl.PluralRules(lang);
  return new Set(['other', ...Array.from({ length: 200 }, (_, count) => rules.select(count))]);
}

test('the messages are found', () => expect(MESSAGES.length).toBeGreaterThan(150));

describe.each(LANGUAGES)('in %s', (lang) => {
  const failing = (passes) => MESSAGES.filter(({ message }) => !passes(message)).map(({ name }) => name);

  test('every message parses, and has the placeholders of the English one', () => {
    const matches = (message) => String(placeholdersOf(message[lang])) === String(placeholdersOf(message.en));
    expect(failing(matches)).toEqual([]);
  });

  test('every plural has the forms of the language, and no others', () => {
    const needed = formsOf(lang);
    const possible = new Intl.PluralRules(lang).resolvedOptions().pluralCategories;
    const isComplete = ({ options }) =>
      [...needed].every((form) => form in options) &&
      Object.keys(options).every((form) => form.startsWith('=') || possible.includes(form));
    const pluralsOf = (message) => partsOf(message[lang]).filter(({ pluralType }) => pluralType);
    expect(failing((message) => pluralsOf(message).every(isComplete))).toEqual([]);
  });

  test('every message gives text with no syntax left in it', () => {
    const textOf = (message) =>
      translate(lang, message, Object.fromEntries(placeholdersOf(message.en).map((name) => [name, 2])));
    expect(failing((message) => /^[^{}#]+$/.test(textOf(message)))).toEqual([]);
  });
});
