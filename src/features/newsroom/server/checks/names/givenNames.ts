import anyAscii from 'any-ascii';
import { writesSpaces, type Lang } from '../../../../../shared/model/languages';
import { foldWord } from '../numbers/numberWords';
import { runsOf, type Draft, type Part, type Passage, type Word } from '../passage';
import { writesLatin } from '../script';
import { isAcronym, mayBeName, SOUND_CHARACTER_RUN } from './findNames';
import { placesIn, placesRelatedTo } from './places';
import { soundOf, soundRuler } from './sound';

/** What the source and the original name, and whether a word of the text is among it. */
export interface GivenNames {
  hasPlace(id: string): boolean;
  /** Whether it is spelled, or very nearly sounds, like a word of the source. */
  holds(word: Word): boolean;
  /** The same, allowing for transliteration. */
  has(word: Word, part: Part): boolean;
}

const LONGEST_JOIN_WORDS = 4;
const SHORTEST_PIECE = 7;
/**
 * How far a name's sound may be from a given one. The fewer names it could be by chance, the further: any word of
 * the source, any of its names, any word or a name in the same paragraph, or one there that nothing else in the text stands for.
 */
const REACH = { word: 0.12, name: 0.22, borrowed: 0.27, nearby: 0.34, spare: 0.55 };
/** Between two spellings in one script a name moves less, and on its way back from Chinese syllables more. */
const SAME_SCRIPT_SHARE = 0.7;
const FROM_CHINESE_SHARE = 1.1;

const SMALL_WORDS = ['ADP', 'ADV', 'AUX', 'CCONJ', 'DET', 'PRON', 'SCONJ'];
const ARABIC_PREFIX = /^(?:و?[بل]|و)(?=...)/;

const bare = (surface: string) => surface.replace(/['’]s$/, '');
const spellingOf = (word: string) => foldWord(bare(word)).replace(/[^\p{L}\p{M}]/gu, '');

const LETTER_NAMES = 'ei bi si di i ef ji ech ai je ke el em en o pi kiu ar es ti iu vi dabliu eks wai zed'.split(' ');

/** Other scripts write initials as they are said: BBC, बीबीसी. */
function spokenInitials(surface: string): string[] {
  const letters = /^[A-Z]{2,5}$/.test(surface)
    ? [...surface].map((letter) => LETTER_NAMES[letter.charCodeAt(0) - 65] ?? '')
    : [];
  return letters.length > 0 ? [letters.join(''), ...letters] : [];
}

const soundsOf = ({ surface, lemma, reading }: Word, lang: Lang): string[] =>
  [...new Set([bare(surface), lemma, (lang === 'ja' && reading) || surface.replace(ARABIC_PREFIX, '')])].map(soundOf);

/** One language's word is another's two: Las Vegas, ラスベガス. */
function joinedSounds(run: readonly Word[], lang: Lang): string[] {
  const sounds = run.map(({ surface }) => soundOf(bare(surface)));
  return [
    ...run.flatMap((word) => [
      ...soundsOf(word, lang),
      ...[...word.surface.split('-'), ...spokenInitials(word.surface)].map(soundOf),
    ]),
    // The family name may come first: Kai-Fu Lee, 李开复.
    ...sounds.flatMap((sound, at) => [1, 2].map((back) => sound + sounds.slice(Math.max(0, at - back), at).join(''))),
    ...sounds.flatMap((_, at) =>
      sounds.slice(at + 1, at + LONGEST_JOIN_WORDS).map((_next, more) => sounds.slice(at, at + more + 2).join('')),
    ),
  ].filter(Boolean);
}

const nameRuns = ({ words }: Part, lang: Lang) =>
  runsOf(words, (word) => mayBeName(word, lang) && !(word.opens && SMALL_WORDS.includes(word.pos)));

/** Segmenters cut unfamiliar Chinese names anywhere, so every few characters that could spell one are taken. */
const syllableSounds = (text: string): string[] =>
  (text.match(SOUND_CHARACTER_RUN) ?? []).flatMap((run) =>
    [...run].flatMap((_, at) =>
      [2, 3, 4, 5].flatMap((size) => (at + size <= run.length ? soundOf(run.slice(at, at + size)) : [])),
    ),
  );

const nameSounds = (part: Part, lang: Lang) => [
  ...nameRuns(part, lang).flatMap((run) => joinedSounds(run, lang)),
  ...(lang === 'zh' ? syllableSounds(part.text) : []),
];

function indexOf({ parts, words, lang, text }: Passage) {
  return {
    pinyin: writesSpaces(lang) ? '' : anyAscii(text).toLowerCase(),
    names: [...new Set(parts.flatMap((part) => nameSounds(part, lang)))],
    spellings: new Set(words.flatMap(({ surface, lemma }) => [surface, lemma, ...surface.split('-')].map(spellingOf))),
    sounds: [...new Set(words.flatMap((word) => soundsOf(word, lang)))],
    initials: parts.flatMap((part) =>
      nameRuns(part, lang).map((run) =>
        run
          .map(({ surface }) => surface[0])
          .join('')
          .toLowerCase(),
      ),
    ),
    places: new Set([
      ...placesIn(words, lang).map(({ id }) => id),
      ...words.flatMap((word) => placesRelatedTo(word, lang)),
    ]),
  };
}

const indexes = new WeakMap<Passage, ReturnType<typeof indexOf>>();

/** A name with what touches it, which a segmenter may have cut off: 科瓦|契奇, ハー|コート. */
function withNeighbours(word: Word, part: Part, lang: Lang): string[] {
  const run = nameRuns(part, lang).find((words) => words.includes(word)) ?? [];
  const at = run.indexOf(word);
  const spans = [
    [at - 1, at + 1],
    [at, at + 2],
    [at - 1, at + 2],
    [at, at + 3],
    [at - 2, at + 1],
    [0, run.length],
  ];
  return spans.flatMap(([from = -1, to = 0]) =>
    from < 0 || to > run.length
      ? []
      : run
          .slice(from, to)
          .map(({ surface }) => soundOf(surface))
          .join(''),
  );
}

const endsOf = (sound: string): string[] =>
  [...sound]
    .slice(SHORTEST_PIECE)
    .flatMap((_, more) => [sound.slice(0, SHORTEST_PIECE + more), sound.slice(-SHORTEST_PIECE - more)]);

function namesGivenBy(reference: Passage, text: Passage, isAligned: boolean): GivenNames {
  const index = indexes.get(reference) ?? indexOf(reference);
  indexes.set(reference, index);
  const distance = soundRuler(reference.lang, text.lang);
  const isNear = (sounds: string[], others: string[], reach: number) =>
    sounds.some((sound) =>
      others.some((other) => Math.abs(other.length - sound.length) <= 6 && distance(sound, other) <= reach),
    );

  function holds(word: Word): boolean {
    const spellings = [word.surface, word.lemma].map(spellingOf);
    return (
      spellings.some(
        (spelling) => index.spellings.has(spelling) || (spelling.length > 4 && index.pinyin.includes(spelling)),
      ) ||
      (!writesSpaces(reference.lang) && reference.text.includes(word.surface)) ||
      (isAcronym(word) && index.initials.some((initials) => initials.includes(spellings[0] ?? ''))) ||
      isNear(soundsOf(word, text.lang), index.sounds, REACH.word)
    );
  }

  function soundsLike(word: Word, part: Part): boolean {
    const isSameScript =
      reference.lang === text.lang || (writesLatin(reference.lang) && /^\p{sc=Latin}/u.test(word.surface));
    const share = isSameScript ? SAME_SCRIPT_SHARE : reference.lang === 'zh' ? FROM_CHINESE_SHARE : 1;
    const isSyllabic = text.lang === 'zh' && !isSameScript;
    const own = [...soundsOf(word, text.lang), ...(isSameScript ? [] : spokenInitials(bare(word.surface)).slice(0, 1))];
    const sounds = [...own, ...withNeighbours(word, part, text.lang)];
    // A piece of a longer name, or a name with an ending: Bolivian.
    const overlaps = (name: string) =>
      own.some((sound) => Math.min(sound.length, name.length) >= 5 && (name.includes(sound) || sound.startsWith(name)));
    const nameReach = isSyllabic ? REACH.borrowed : REACH.name * share;
    if (
      isNear(own, index.names, nameReach) ||
      isNear(sounds, index.names, REACH.name * share) ||
      index.names.some(overlaps)
    )
      return true;
    const counterpart = isAligned ? reference.parts[text.parts.indexOf(part)] : undefined;
    if (!counterpart) return false;
    const nearby = nameSounds(counterpart, reference.lang);
    if (isNear(sounds, nearby, REACH.nearby * share)) return true;
    // A name fused with its neighbour: レイカーズデビュー, 苏格拉本.
    const ends = isSameScript ? [] : own.flatMap((sound) => endsOf(sound));
    if (isNear(ends, nearby, REACH.name)) return true;
    // These scripts spell a borrowed word as they do a name.
    const mayBeBorrowed = ['ja', 'hi', 'ar'].includes(text.lang) && !isSameScript;
    if (mayBeBorrowed && isNear(own, joinedSounds(counterpart.words, reference.lang), REACH.borrowed)) return true;
    const ours = nameSounds(part, text.lang).filter((sound) => !sounds.includes(sound));
    const isSpare = (other: Word) =>
      mayBeName(other, reference.lang) && !isNear(soundsOf(other, reference.lang), ours, REACH.name);
    const spare = runsOf(counterpart.words, isSpare).filter((run) =>
      run.some(({ pos, opens }) => pos === 'PROPN' || !opens),
    );
    return isNear(
      sounds,
      spare.flatMap((run) => joinedSounds(run, reference.lang)),
      REACH.spare * share,
    );
  }

  const isOfPlace = (word: Word) => placesRelatedTo(word, text.lang).some((id) => index.places.has(id));
  return {
    holds,
    hasPlace: (id) => index.places.has(id),
    has: (word, part) => holds(word) || isOfPlace(word) || soundsLike(word, part),
  };
}

export function givenNames({ text, source, original }: Draft): GivenNames {
  const givers = [
    ...(original ? [namesGivenBy(original, text, true)] : []),
    ...(original === source ? [] : [namesGivenBy(source, text, false)]),
  ];
  const has = (word: Word, part: Part): boolean =>
    givers.some((giver) => giver.has(word, part)) ||
    (word.surface.includes('-') &&
      word.surface
        .split('-')
        .some((piece) => piece.length > 2 && has({ ...word, surface: piece, lemma: piece }, part)));
  return {
    has,
    holds: (word) => givers.some((giver) => giver.holds(word)),
    hasPlace: (id) => givers.some((giver) => giver.hasPlace(id)),
  };
}
