import { choiceFeatures, contextFeatures, pairFeatures, WEIGHT_MASK, type Choice, type Spelling } from './features';

export function sumWeights(weights: ArrayLike<number>, features: readonly number[], offset = 0): number {
  let sum = 0;
  for (const feature of features) sum += weights[(feature + offset) & WEIGHT_MASK] ?? 0;
  return sum;
}

interface Path {
  choice: Choice;
  score: number;
  previous: Path | undefined;
}

/** The best sequence of parses for the whole sentence, by the Viterbi algorithm. */
export function chooseParses(sentence: readonly Spelling[], weights: Int8Array): Choice[] {
  let paths: Path[] = [];
  sentence.forEach(({ choices }, at) => {
    const context = choices.length > 1 ? contextFeatures(sentence, at) : undefined;
    paths = choices.map((choice) => {
      let previous: Path | undefined;
      let score = 0;
      for (const path of paths) {
        const isSettled = paths.length === 1 && !context;
        const joined = isSettled ? 0 : path.score + sumWeights(weights, pairFeatures(path.choice, choice));
        if (previous && joined <= score) continue;
        previous = path;
        score = joined;
      }
      if (context) {
        score += choice.ownScore + sumWeights(weights, context, choice.posIndex);
        score += sumWeights(weights, choiceFeatures(sentence, at, choice));
      }
      return { choice, score, previous };
    });
  });

  const chosen: Choice[] = [];
  for (let path = paths.sort((a, b) => b.score - a.score)[0]; path; path = path.previous) chosen.push(path.choice);
  return chosen.reverse();
}
