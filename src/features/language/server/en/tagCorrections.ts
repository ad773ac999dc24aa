import type { Pos } from '../../../../shared/model/tokens';
import type { Word } from '../language';
import { wordSet } from '../wordSet';
import { CLITIC, OPEN_CLASSES, type Lexicon } from './lexicon';

/** A word among its neighbours. Punctuation parts them: `before` and `after` are then missing. */
interface Place {
  written: string;
  lower: string;
  pos: Pos;
  opensSentence: boolean;
  isPossessive: boolean;
  before?: Place;
  after?: Place;
}

const TITLES = wordSet('mr mrs ms miss dr sir dame president minister senator judge chief justice pope saint st');
const CALENDAR = wordSet('may march august');
const BE = wordSet('am is are was were be been being');
const HAVE = wordSet('have has had having');
const DO = wordSet('do does did');
const LINKING = wordSet('become becomes became remain remains remained seem seems seemed very so too more most as');
const POSSESSIVES = wordSet('my your his its our their whose');
const SUBJECTS = wordSet('i you he she we they who');
const APPROXIMATING = wordSet('about around over under');
const NOUN_OR_ADJECTIVE_FIRST = wordSet(
  'first last only such long later earlier further early late next past least most',
);
const ORDINARY_SUFFIX = /(?:tion|ment|ity|ism|ness|ship|[ae]nce|ology|ary|ical|ional|ous|ive)s?$/;
const FAMILIAR_USES = 4;

const isNominal = (place?: Place): boolean => place?.pos === 'NOUN' || place?.pos === 'PROPN' || place?.pos === 'ADJ';
const isCapitalised = (place?: Place): boolean => /^\p{Lu}/u.test(place?.written ?? '');
const isArticle = (place?: Place): boolean =>
  /^(?:the|an?)$/.test(place?.lower ?? '') || POSSESSIVES.has(place?.lower ?? '');
const opensObject = (place?: Place): boolean =>
  isArticle(place) || /^(?:them|him|us|me|it|this|these|those)$/.test(place?.lower ?? '');

function skippingAdverbs(place: Place | undefined, side: 'before' | 'after'): Place | undefined {
  while (place && (place.pos === 'ADV' || place.lower === 'not')) place = place[side];
  return place;
}

/** -1 if the word cannot be this part of speech. */
const usesAs = (lexicon: Lexicon, { lower }: Place, pos: Pos): number => lexicon.find(lower, pos)?.uses ?? -1;

function likeliest(lexicon: Lexicon, place: Place, candidates: readonly Pos[]): Pos | undefined {
  const uses = candidates.map((pos) => usesAs(lexicon, place, pos));
  return Math.max(...uses) < 0 ? undefined : candidates[uses.indexOf(Math.max(...uses))];
}

/** wink calls nearly every capitalised word a name, but a learner wants "Minister", "British" and "Bananas" explained. */
function nameOrWord(lexicon: Lexicon, place: Place): Pos {
  const { written, lower, before, after } = place;
  const properAdjective = lexicon.find(written, 'ADJ');
  if (properAdjective && /(?:an|sh|ese|ic|ch|i|ss|ek|ab|rn|ist)$/.test(lower) && !TITLES.has(before?.lower ?? '')) {
    if (isNominal(after) || !lexicon.find(written, 'NOUN') || BE.has(before?.lower ?? '')) return 'ADJ';
  }
  if (CALENDAR.has(lower) || lower.length < 3 || (written === written.toUpperCase() && lower.length < 5))
    return 'PROPN';
  const pos =
    likeliest(lexicon, place, isNominal(after) ? ['NOUN', 'ADJ'] : ['NOUN']) ?? likeliest(lexicon, place, OPEN_CLASSES);
  if (!pos) return 'PROPN';
  if (!isCapitalised(place) || ORDINARY_SUFFIX.test(lower)) return pos;

  const isPlural = pos === 'NOUN' && lexicon.find(lower, pos)?.lemma !== lower;
  const isAlsoName = lexicon.isHeadword(written);
  const isFamiliar = usesAs(lexicon, place, pos) >= FAMILIAR_USES;
  if (place.opensSentence && !isCapitalised(after)) {
    if (/^said$|^says$|^told$/.test(after?.lower ?? '') && !isPlural && (isAlsoName || !isFamiliar)) return 'PROPN';
    const isRareNoun = !isAlsoName && (isPlural || /^(?:is|are)$/.test(after?.lower ?? '') || pos !== 'NOUN');
    return isFamiliar || isRareNoun ? pos : 'PROPN';
  }
  let first = place;
  while (first.before && isCapitalised(first.before) && !isArticle(first.before)) first = first.before;
  const followsArticle = isArticle(first.before);
  const mayBeSurname =
    TITLES.has(before?.lower ?? '') ||
    (first !== place && before?.pos === 'PROPN' && !followsArticle && !isCapitalised(after));
  if (TITLES.has(lower) && lower.length > 4) return 'NOUN';
  if (mayBeSurname || (isAlsoName && !followsArticle && !(pos === 'ADJ' && first === place && lower === 'new')))
    return 'PROPN';
  const standsAlone = first === place && !isCapitalised(after) && !followsArticle && after?.lower !== 'of';
  return (isFamiliar && !standsAlone) || (followsArticle && (isPlural || !isAlsoName)) ? pos : 'PROPN';
}

/** "Have", "do" and "be" are verbs where no other verb leans on them. */
function auxiliaryOrVerb(place: Place): Pos {
  const { lower, before } = place;
  const next = skippingAdverbs(place.after, 'after');
  if (BE.has(lower)) {
    let subject = before;
    while (subject && (subject.pos === 'AUX' || subject.pos === 'ADV') && subject.lower !== 'there')
      subject = subject.before;
    return subject?.lower === 'there' ? 'VERB' : 'AUX';
  }
  if (HAVE.has(lower)) {
    const isPerfect =
      next?.pos === 'VERB' ||
      next?.pos === 'AUX' ||
      /(?:ed|en)$/.test(next?.lower ?? '') ||
      SUBJECTS.has(next?.lower ?? '');
    return isPerfect || !next ? 'AUX' : 'VERB';
  }
  return DO.has(lower) && (before?.lower === 'to' || before?.pos === 'AUX') ? 'VERB' : 'AUX';
}

function participle(lexicon: Lexicon, place: Place): Pos {
  const { lower, pos, before, after } = place;
  const governor = skippingAdverbs(before, 'before');
  if (lower.endsWith('ing')) {
    if (opensObject(after) && !isArticle(before) && before?.pos !== 'ADJ') return 'VERB';
    const isNoun = usesAs(lexicon, place, 'NOUN');
    if (pos === 'NOUN' && (before?.pos === 'ADP' || before?.pos === 'SCONJ') && after && isNoun < FAMILIAR_USES)
      return 'VERB';
    if (pos === 'VERB' && isArticle(before) && !isNominal(after) && isNoun >= 0) return 'NOUN';
    if (pos === 'NOUN' && /^(?:start|begin|began|begun|stop|keep|kept|continue|avoid)/.test(before?.lower ?? ''))
      return 'VERB';
    return pos;
  }
  if ((HAVE.has(governor?.lower ?? '') && !isNominal(after)) || after?.lower === 'by') return 'VERB';
  if (LINKING.has(before?.lower ?? '') && usesAs(lexicon, place, 'ADJ') >= 0 && !opensObject(after)) return 'ADJ';
  if (pos === 'NOUN') return usesAs(lexicon, place, 'NOUN') < 0 ? 'VERB' : pos;
  if (pos !== 'ADJ') return pos;
  const followsSubject = governor?.pos === 'NOUN' || governor?.pos === 'PROPN' || governor?.pos === 'PRON';
  const isMostlyVerb = usesAs(lexicon, place, 'ADJ') < FAMILIAR_USES && !BE.has(governor?.lower ?? '');
  return opensObject(after) || (followsSubject && !isNominal(after)) || isMostlyVerb ? 'VERB' : pos;
}

function nounOrVerb(lexicon: Lexicon, place: Place): Pos {
  const { lower, pos, before, after } = place;
  const asNoun = usesAs(lexicon, place, 'NOUN');
  const asVerb = usesAs(lexicon, place, 'VERB');
  if (pos === 'VERB') {
    const followsNounMarker =
      isArticle(before) ||
      (before?.pos === 'ADP' && before.lower !== 'to') ||
      (before?.pos === 'ADJ' && before.before !== undefined && lower.length > 3 && asNoun > asVerb) ||
      before?.isPossessive;
    const followsVerb = lower.endsWith('s') && (before?.pos === 'VERB' || BE.has(before?.lower ?? ''));
    return asNoun >= 0 &&
      (followsNounMarker ||
        followsVerb ||
        (asNoun > 30 * (asVerb + 1) && !opensObject(after) && before?.lower !== 'to'))
      ? 'NOUN'
      : pos;
  }
  if (asVerb < 0 || isArticle(before)) return pos;
  const governor = skippingAdverbs(before, 'before');
  const followsModal =
    governor?.pos === 'AUX' && !BE.has(governor.lower) && !HAVE.has(governor.lower) && !lower.endsWith('s');
  const hasObject =
    opensObject(after) &&
    before?.pos !== 'ADJ' &&
    before?.pos !== 'ADP' &&
    before?.pos !== 'DET' &&
    before?.pos !== 'VERB' &&
    asVerb * 3 >= asNoun;
  const isInfinitive = before?.lower === 'to' && !lower.endsWith('s') && asVerb > asNoun;
  // "The ticket grants access": a singular noun, then a word in -s with something to act on.
  const agreesWithSubject =
    before?.pos === 'NOUN' &&
    !before.lower.endsWith('s') &&
    lower.endsWith('s') &&
    (isNominal(after) || after?.pos === 'NUM' || (after?.lower === 'that' && asVerb > asNoun));
  const isPast =
    lexicon.find(lower, 'VERB')?.lemma !== lower &&
    !lower.endsWith('s') &&
    asVerb > asNoun &&
    /^(?:NOUN|PROPN|PRON)$/.test(before?.pos ?? '') &&
    after !== undefined &&
    after.pos !== 'AUX';
  return isInfinitive || agreesWithSubject || isPast || followsModal || SUBJECTS.has(governor?.lower ?? '') || hasObject
    ? 'VERB'
    : pos;
}

function corrected(lexicon: Lexicon, place: Place): Pos {
  const { lower, before, after } = place;
  if (/^\d[\d.,:-]*$/.test(lower)) return 'NUM';
  if (lower === 'there')
    return after?.pos === 'AUX' || BE.has(after?.lower ?? '') || /^there'/i.test(place.written) ? 'PRON' : 'ADV';
  if (APPROXIMATING.has(lower) && after?.pos === 'NUM' && !/^(?:19|20)\d\d$/.test(after.lower)) return 'ADV';
  if (/^(?:why|how|where|when)$/.test(lower)) return 'ADV';
  if (/^(?:least|most)$/.test(lower) && before?.lower === 'at') return 'ADJ';
  if (lower === 'no' && after?.lower === 'longer') return 'ADV';
  if (place.pos === 'AUX' || (place.pos === 'VERB' && HAVE.has(lower))) return auxiliaryOrVerb(place);
  if (place.pos === 'PROPN') return nameOrWord(lexicon, place);
  if (!OPEN_CLASSES.includes(place.pos) && place.pos !== 'X' && !lower.includes('-')) return place.pos;

  // A tag that the dictionary rules out gives way to the word's usual one.
  if (usesAs(lexicon, place, place.pos) < 0 && !lexicon.find(place.written, place.pos)) {
    place.pos = likeliest(lexicon, place, OPEN_CLASSES) ?? place.pos;
  }
  const verb = lexicon.find(lower, 'VERB');
  if (verb && verb.lemma !== lower && /(?:ed|ing|en)$/.test(lower)) return participle(lexicon, place);
  if (place.pos === 'NOUN' || place.pos === 'VERB') return nounOrVerb(lexicon, place);
  if ((place.pos === 'ADV' && !lower.endsWith('ly')) || lower === 'only') {
    const modifiesNoun =
      after?.pos === 'NOUN' || (isArticle(before) && isNominal(after) && !/^(?:most|more|least|very)$/.test(lower));
    if (
      modifiesNoun &&
      usesAs(lexicon, place, 'ADJ') >= 0 &&
      (isArticle(before) || before?.pos === 'ADP' || (NOUN_OR_ADJECTIVE_FIRST.has(lower) && lower !== 'only'))
    )
      return 'ADJ';
  }
  if (place.pos === 'ADJ') {
    const asAdjective = usesAs(lexicon, place, 'ADJ');
    const asNoun = usesAs(lexicon, place, 'NOUN');
    if (
      asNoun >= 0 &&
      ((isArticle(before) &&
        !isNominal(after) &&
        after &&
        after.pos !== 'CCONJ' &&
        after.pos !== 'NUM' &&
        asNoun >= asAdjective) ||
        asNoun > 10 * (asAdjective + 1))
    )
      return 'NOUN';
    const governor = skippingAdverbs(before, 'before');
    if (governor?.pos === 'AUX' && !BE.has(governor.lower) && !HAVE.has(governor.lower) && verb) return 'VERB';
  }
  return place.pos;
}

/** Mends the kinds of mistake that wink's small model makes, with WordNet's word classes and the neighbouring words. */
export function correctTags(lexicon: Lexicon, sentence: string, words: readonly Word[], tags: readonly Pos[]): Pos[] {
  const places: Place[] = [];
  words.forEach(({ text, start }, at) => {
    const gap = sentence.slice(words[at - 1]?.end ?? 0, start);
    const before = /^[ $£€-]+$/.test(gap) ? places.at(-1) : undefined;
    const place: Place = {
      written: text.replace(/'s$/, ''),
      lower: text.replace(CLITIC, '').toLowerCase(),
      pos: tags[at] ?? 'X',
      opensSentence: at === 0 || /[:“"]\s?$/.test(gap),
      isPossessive: text.endsWith("'s") && (tags[at] === 'NOUN' || tags[at] === 'PROPN'),
      before,
    };
    if (before) before.after = place;
    places.push(place);
  });
  return places.map((place) => (place.pos = corrected(lexicon, place)));
}
