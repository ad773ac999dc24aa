import path from 'node:path';
import { readHunspell } from '../hunspell';
import { invariable, isAttested, spellingsOf, type Form, type Lexeme, type Lists } from '../lexeme';
import { addFamily, nominalLexemes, participlesOf, verbLexeme, type Nominals } from './iberian';

const STRONG_PARTICIPLES = `
  fazer:feito dizer:dito p[oô]r:posto ^ver:visto ^prever:previsto ^rever:revisto ^vir:vindo abrir:aberto
  cobrir:coberto screver:scrito aceitar:aceito eleger:eleito ^pagar:pago ^ganhar:ganho ^gastar:gasto
  entregar:entregue ^matar:morto ^morrer:morto ^prender:preso suspender:suspenso expulsar:expulso ^salvar:salvo
  imprimir:impresso extinguir:extinto ^pegar:pego ^acender:aceso`;

const CONJUGATING = /[acdefghituw]/;
const NOMINAL = /[A-Z1-4j]/;
const UNSTRESSED: Record<string, string> = { á: 'a', é: 'e', ê: 'e', í: 'i', ó: 'o', ô: 'o' };

const beforeSyllable = (word: string) => word.replace(/[áéêóô](?=s$)/, (vowel) => UNSTRESSED[vowel] ?? vowel);

function plurals(word: string): string[] {
  const stem = word.slice(0, -2);
  if (word.endsWith('ão')) return [`${stem}ões`, `${stem}ães`, `${word}s`];
  if (/[aeou]l$/.test(word))
    return [word.replace(/l$/, 'is'), word.replace(/el$/, 'éis').replace(/ol$/, 'óis')].filter((form) => form !== word);
  if (word.endsWith('il')) return [/[áéíóúê]/.test(word) ? `${stem}eis` : `${stem}is`];
  if (word.endsWith('m')) return [word.replace(/m$/, 'ns')];
  if (/[aeiou]s$/.test(word) && word.length > 4) return [];
  return /[rsz]$/.test(word)
    ? [`${beforeSyllable(word)}es`, word.replace(/(?<=[au])iz$/, 'ízes'), `${word}s`].filter((form) => form !== word)
    : [`${word}s`];
}

function feminines(word: string): string[] {
  if (word.endsWith('ão')) return [word.slice(0, -1)];
  if (word.endsWith('eu')) return [word.replace(/u$/, 'ia')];
  return [word.endsWith('o') ? `${word.slice(0, -1)}a` : `${beforeSyllable(word)}a`];
}

/**
 * The dictionary leaves out a noun that is spelt like a verb form ("casa", "projeto"), so every such form is offered
 * as a noun, and its frequency decides how likely that is.
 */
function nounsSpeltLike(verb: Lexeme, lists: Lists): Lexeme[] {
  const short = verb.forms.filter(
    ([text, inflection]) => /^fin-[aeo]/.test(inflection) && text.length <= verb.lemma.length && text.length > 3,
  );
  return short
    .filter(([text]) => lists.frequency(text) > 100 && (lists.frequency(`${text}s`) > 0 || !text.endsWith('o')))
    .map(([text]) => ({
      lemma: text,
      pos: 'NOUN',
      forms: [
        [text, 'verbal'],
        [`${text}s`, 'verbal-pl'],
      ] satisfies Form[],
    }));
}

export function* portugueseLexemes(lists: Lists, written: readonly Lexeme[]): Generator<Lexeme> {
  const dictionary = readHunspell(path.join(lists.folder, 'dictionary-pt', 'index'));
  const nominals: Nominals = { families: new Map(), headwords: new Set(), plurals, feminines };
  const isUsed = (word: string) =>
    word.split('-').every((part) => lists.frequency(part) > (word.includes('-') ? 1000 : 0));
  const verbs = new Map<string, Lexeme>();

  for (const stem of dictionary.stems) {
    if (/^\p{Lu}/u.test(stem.text)) {
      if (lists.frequency(stem.text) > 100) yield invariable(stem.text, 'PROPN');
      continue;
    }
    if (stem.text.endsWith('.')) continue;
    const prefixed = dictionary.prefixed(stem.text, stem.flags).map(({ text }) => text);
    for (const word of [stem.text, ...prefixed.filter((text) => lists.frequency(text) > 0)]) {
      const suffixed = (kind: RegExp) =>
        dictionary
          .suffixed(
            word,
            stem.flags.filter((flag) => kind.test(flag)),
          )
          .map(({ text }) => text);
      const conjugated = suffixed(CONJUGATING).filter((form) => !form.includes('-'));
      const verb = verbLexeme(
        word,
        conjugated,
        conjugated.length > 0
          ? participlesOf(word, STRONG_PARTICIPLES).map((form) => form.replace(/(?<=[eo])ído/, 'ido'))
          : [],
      );
      if (conjugated.length > 0 && lists.frequency(word) > 0) verbs.set(word, verb);
      const family = [...(conjugated.length > 0 ? [] : [word]), ...suffixed(NOMINAL)].filter(isUsed);
      addFamily(nominals, family);
      if (conjugated.length === 0 && stem.flags.some((flag) => /[A-G]/.test(flag))) nominals.headwords.add(word);
    }
  }

  const taken = spellingsOf(written);
  const nouns = [...nominalLexemes(nominals, lists, taken)];
  const lemmas = new Set(nouns.map(({ lemma }) => lemma));
  yield* nouns;
  for (const verb of verbs.values()) {
    if (isAttested(verb, lists)) yield verb;
    for (const noun of nounsSpeltLike(verb, lists)) {
      if (!lemmas.has(noun.lemma) && !taken.has(noun.lemma)) yield noun;
      lemmas.add(noun.lemma);
    }
  }
}
