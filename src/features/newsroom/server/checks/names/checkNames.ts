import { writesSpaces } from '../../../../../shared/model/languages';
import { quote, type Fault } from '../fault';
import { isCapitalised, textOf, type Draft, type Part } from '../passage';
import { isAcronym, namesIn } from './findNames';
import type { GivenNames } from './givenNames';
import { placesIn } from './places';

function addedNames(part: Part, { text, source, original }: Draft, given: GivenNames): string[] {
  const isTranslation = text.lang !== source.lang;
  const places = placesIn(part.words, text.lang);
  const addedPlaces = places.filter(
    ({ id, words }) =>
      words.some(
        (word) =>
          word.pos === 'PROPN' ||
          !writesSpaces(text.lang) ||
          (isCapitalised(word) && !word.opens && text.lang !== 'de'),
      ) &&
      textOf(part, words).length > 1 &&
      !given.hasPlace(id) &&
      !words.every(given.holds),
  );
  const placeWords = new Set(places.flatMap(({ words }) => words));
  // Each language has its own initials (AI, IA, KI), so one that went may account for one that came.
  const counterpart = original?.parts[text.parts.indexOf(part)];
  const lostAcronym = counterpart?.words.some((word) => isAcronym(word) && !part.text.includes(word.surface));
  const added = namesIn(part, text, isTranslation).filter(
    (word) => !placeWords.has(word) && !(lostAcronym && isAcronym(word)) && !given.has(word, part),
  );
  return [...addedPlaces.map(({ words }) => textOf(part, words)), ...added.map(({ surface }) => surface)];
}

export function checkNames(draft: Draft, given: GivenNames): Fault[] {
  return draft.text.parts.flatMap((part) => {
    const names = [...new Set(addedNames(part, draft, given))].map(quote).join(', ');
    return names
      ? { kind: 'name', reason: `${part.label} names ${names}, which the source does not. Use only its names.` }
      : [];
  });
}
