import type { Token } from '../../../../shared/model/tokens';
import { wordSet } from '../wordSet';

/** Hardly ever prepositions, so a noun phrase may follow: "gave up the fight". */
const ADVERBIAL = wordSet('up out off down away back apart aside forward together ahead');
/** Mostly prepositions: "worked on the bridge" is no phrasal verb, "the show went on" is. */
const PREPOSITIONAL = wordSet('on in over through around round about along across by behind');
export const PARTICLES: ReadonlySet<string> = new Set([...ADVERBIAL, ...PREPOSITIONAL]);

/** Idioms in which the second word belongs to the verb although an object follows it. */
const WITH_OBJECT = new Set(
  `take on,take over,take in,put on,turn on,switch on,try on,carry on,pass on,hand in,hand over,bring in,bring about,
  fill in,get over,come across,turn over,turn around,look after,look into,run into,phase in,usher in,rein in`.split(
    /,\s*/,
  ),
);
const MOVEMENT = wordSet('walk run climb go come drive ride sail roll fly move fall jump swim march slide');
const DIRECTIONS = wordSet('back away forward together');
/** With these, "back" only says that something returns, and each word keeps its own meaning. */
const TRANSFER = wordSet('win buy send hand throw');
const JOINS_IDIOMATICALLY = wordSet('put get piece pull');
const OBJECT_PRONOUNS = wordSet(
  'it them him her me us you this that these those itself themselves himself herself everything something',
);
const OBJECT_PARTS = wordSet('DET ADJ NOUN PROPN NUM PRON');
const LONGEST_OBJECT = 4;

/** Gives both parts of each phrasal verb its lemma, and links the particle to the verb. */
export function linkPhrasalVerbs(sentence: string, tokens: Token[], isListed: (verb: string) => boolean): void {
  const text = (at: number): string => sentence.slice(tokens[at]?.start ?? 0, tokens[at]?.end ?? 0).toLowerCase();
  const gapAfter = (at: number): string => sentence.slice(tokens[at]?.end, tokens[at + 1]?.start);
  const opensNounPhrase = (at: number): boolean =>
    at < tokens.length && /^ [$£€"“]?$/.test(gapAfter(at - 1)) && OBJECT_PARTS.has(tokens[at]?.pos ?? '');

  function belongs(verb: string, verbAt: number, at: number): boolean {
    const particle = text(at);
    const phrase = `${verb} ${particle}`;
    const isIdiom = WITH_OBJECT.has(phrase);
    if (!(isIdiom || (PARTICLES.has(particle) && isListed(phrase))) || gapAfter(at) === '-') return false;
    const next = text(at + 1);
    if (verb === 'be' || (particle === 'out' && next === 'of' && verb !== 'run')) return false;
    if (particle === 'up' && next === 'to' && tokens[at + 2]?.pos === 'NUM') return false;
    // "Walked away" and "sent it back to Rome" are plain movement.
    if (DIRECTIONS.has(particle) && (MOVEMENT.has(verb) || /^(?:to|from|into|towards?)$/.test(next))) return false;
    if (particle === 'back' && TRANSFER.has(verb)) return false;
    if (particle === 'together' && !JOINS_IDIOMATICALLY.has(verb)) return false;
    const isAdjacent = at === verbAt + 1;
    if (!isAdjacent && (verb === 'have' || verb === 'do')) return false;
    if (!opensNounPhrase(at + 1))
      return ADVERBIAL.has(particle) || !/^(?:VERB|ADV)$/.test(tokens[at + 1]?.pos ?? '') || isIdiom;
    if (/^(?:last|next|this|yesterday|today|tomorrow|every)$/.test(next) && ADVERBIAL.has(particle)) return true;
    if (!isAdjacent) return ADVERBIAL.has(particle) && at === verbAt + 2 && !/^(?:the|a|an)$/.test(next);
    if (isIdiom) return !/^(?:\d{4}$|(?:mon|tues|wednes|thurs|fri|satur|sun)day)/.test(next);
    return ADVERBIAL.has(particle) && !(MOVEMENT.has(verb) && /^(?:up|down|off)$/.test(particle) && next === 'the');
  }

  tokens.forEach((verb, verbAt) => {
    if (verb.pos !== 'VERB' || verb.head !== undefined) return;
    for (let at = verbAt + 1; at <= verbAt + 1 + LONGEST_OBJECT && gapAfter(at - 1) === ' '; at++) {
      const token = tokens[at];
      if (!token) return;
      if (belongs(verb.lemma, verbAt, at)) {
        verb.lemma = token.lemma = `${verb.lemma} ${text(at)}`;
        token.head = verbAt;
        token.pos = /^(?:back|away|apart|aside|forward|together|ahead)$/.test(text(at)) ? 'ADV' : 'ADP';
        return;
      }
      if (!OBJECT_PARTS.has(token.pos) && !OBJECT_PRONOUNS.has(text(at))) return;
    }
  });
}
