import type { Language } from './language';
import { converted, derive, wordSet, type Grammar, type Lexicon, type Parse, type TaggedWord } from './tagger/grammar';
import { spellLemma, withCapitalsOf } from './tagger/parseWord';
import { taggedLanguage } from './tagger/taggedLanguage';

/** Particles that make a verb with almost any other, so the lexicon cannot list every pair. */
const FREE_PARTICLES = wordSet(`
  ab an auf aus auseinander bei durch ein empor entgegen fort heim her herab heran herauf heraus herbei herein herüber
  herum herunter hervor hin hinab hinauf hinaus hinein hinunter hinweg hinzu los mit nach nieder raus rein runter um
  umher vor voran voraus vorbei vorüber weg weiter zu zurück zusammen`);

/** Words that are a particle only with the verbs that the lexicon lists them with. */
const LISTED_PARTICLES = wordSet(`
  acht aufrecht bekannt bereit bevor dabei daher dahin dar davon dazu fehl fern fertig fest frei gegenüber gleich gut
  hoch inne kaputt kennen klar leid nahe offen preis schief sicher spazieren stand statt still teil über überein übrig
  unter vorweg wahr weh wieder zugrunde zurecht zustande zuvor`);

export const PARTICLES = new Set([...FREE_PARTICLES, ...LISTED_PARTICLES]);

const ALWAYS_REFLEXIVE = wordSet(`
  auskennen bedanken beeilen befinden begnügen bemühen benehmen besinnen bewerben eignen einmischen entschließen
  ereignen erholen erkälten erkundigen schämen sehnen verhalten verirren verlieben verspäten weigern`);

const SHORTEST_HEAD = 3;
const SHORTEST_MODIFIER = 3;
const isParticle = (key: string) => PARTICLES.has(key);

function isModifier(text: string, lexicon: Lexicon): boolean {
  if (text.endsWith('-') || /^\d+$/.test(text) || /^(un|ur|ex|öko|bio)$/.test(text)) return true;
  if (text.length < SHORTEST_MODIFIER) return false;
  const stems = [text, text.replace(/s$/, ''), `${text}e`, `${text}en`, `${text}n`];
  return (
    stems.some((stem) => lexicon(stem).length > 0) ||
    (text.length > 7 && compounds(text.replace(/s$/, ''), lexicon, 1).length > 0)
  );
}

/** A compound inflects as its last part does. The longest last part that follows real words is taken. */
function compounds(key: string, lexicon: Lexicon, depth = 0): Parse[] {
  for (let at = Math.max(2, key.lastIndexOf('-') + 1, key.length - 24); at <= key.length - SHORTEST_HEAD; at++) {
    const heads = lexicon(key.slice(at));
    if (heads.length === 0) continue;
    const modifier = key.slice(0, at);
    const particle = modifier.replace(/(?<=.)zu$/, '');
    const verbs = isParticle(particle) ? heads.filter(({ pos }) => pos === 'VERB') : [];
    const others = heads.filter(
      ({ pos, inflection }) => pos === 'NOUN' || pos === 'ADJ' || (inflection === 'part' && verbs.length === 0),
    );
    const fits =
      others.length > 0 &&
      (depth > 0
        ? modifier.length >= SHORTEST_MODIFIER && lexicon(modifier.replace(/s$/, '')).length > 0
        : isModifier(modifier, lexicon));
    const parses = [
      ...verbs.map((verb) => derive(verb, 'particle', { lemma: particle + verb.lemma })),
      ...(fits ? others : []).map((head) =>
        derive(head, 'compound', head.pos === 'VERB' ? { pos: 'ADJ', lemma: key } : { lemma: modifier + head.lemma }),
      ),
    ];
    if (parses.length > 0) return parses;
  }
  return [];
}

function parse(key: string, lexicon: Lexicon): Parse[] {
  const listed = lexicon(key);
  if (listed.length > 0) return listed;
  const swiss = key.includes('ss') ? lexicon(key.replace(/ss(?!.*ss)/, 'ß')) : lexicon(key.replaceAll('ß', 'ss'));
  if (swiss.length > 0) return swiss;
  return key.endsWith("'s") ? lexicon(key.slice(0, -2)) : compounds(key, lexicon);
}

function convert(parse: Parse, key: string): Parse[] {
  if (parse.pos === 'VERB' && parse.inflection === 'inf') return [converted(parse, 'NOUN', key)];
  if (parse.pos !== 'ADJ') return [];
  if (!parse.inflection.endsWith('+')) return [converted(parse, 'ADV'), converted(parse, 'NOUN', key)];
  return [converted(parse, 'NOUN', key.replace(/e[mnrs]$/, 'e'))];
}

function spell(parse: Parse, text: string): string {
  if (parse.pos !== 'NOUN') return spellLemma(parse, text);
  const isShouted = text.length > 5 && !text.includes('-') && text === text.toUpperCase();
  const lemma = isShouted ? parse.lemma : withCapitalsOf(text, parse.lemma);
  return lemma.replace(/^\p{Ll}|(?<=-)\p{Ll}(?=[^-]*$)/gu, (letter) => letter.toUpperCase());
}

const isFinite = (word: TaggedWord) => (word.pos === 'VERB' || word.pos === 'AUX') && !/part|zu/.test(word.inflection);
const CLOSES_CLAUSE = wordSet('und oder sowie aber sondern denn als wie');

/** The index of the verb that the particle at `at` has left. */
function findStem(words: readonly TaggedWord[], at: number, lexicon: Lexicon): number | undefined {
  const particle = words[at]?.key ?? '';
  let inOwnClause = true;
  for (let index = at - 1; index >= 0; index--) {
    const word = words[index];
    if (!word || (/[.!?;]/.test(word.pause) && words[index]?.pos !== 'NUM')) return undefined;
    if (word.pause === ',') inOwnClause = false;
    // A verb that ends a clause in between belongs to that clause: "stellt den Plan, der neu ist, vor".
    const endsOtherClause = word.pause === ',' && index > 1 && words[index - 1]?.pause === '';
    const verbs = isFinite(word) ? [word.lemma] : [];
    const verb = verbs.find((lemma) => lexicon(particle + lemma).some(({ pos }) => pos === 'VERB'));
    if (verb && word.lemma !== 'sein' && (!endsOtherClause || index < 3)) return index;
    if (verbs.length === 0 || words[index - 1]?.key === 'zu') continue;
    if (inOwnClause)
      return word.pos === 'VERB' && word.lemma !== 'sein' && FREE_PARTICLES.has(particle) ? index : undefined;
  }
  return undefined;
}

function linkSeparableVerbs(words: TaggedWord[], lexicon: Lexicon): void {
  words.forEach((particle, at) => {
    if (!isParticle(particle.key) || particle.pos === 'NOUN') return;
    const next = words[at + 1];
    const endsClause =
      /[^–—(%]/.test(particle.pause) || (CLOSES_CLAUSE.has(next?.key ?? '') && !isParticle(words[at + 2]?.key ?? ''));
    if (!endsClause && particle.inflection !== 'particle') return;
    const head = findStem(words, at, lexicon);
    const stem = words[head ?? -1];
    if (!stem) return;
    stem.lemma = particle.lemma = particle.key + stem.lemma;
    stem.pos = particle.pos = 'VERB';
    stem.inflection = particle.inflection = 'particle';
    particle.head = head;
  });
}

export const german: Grammar = {
  lang: 'de',
  script: /\p{sc=Latin}/u,
  auxiliaries: ['sein', 'haben', 'werden', 'können', 'müssen', 'sollen', 'wollen', 'dürfen', 'mögen'],
  parse,
  convert,
  spell,
  finish(words, lexicon) {
    linkSeparableVerbs(words, lexicon);
    for (const word of words)
      if (word.pos === 'VERB' && ALWAYS_REFLEXIVE.has(word.lemma)) word.lemma = `sich ${word.lemma}`;
  },
};

export const loadLanguage = (): Language => taggedLanguage(german);
