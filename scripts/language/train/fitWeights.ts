import { sumWeights } from '../../../src/features/language/server/tagger/chooseParses';
import {
  choiceFeatures,
  contextFeatures,
  ownFeatures,
  pairFeatures,
  WEIGHT_COUNT,
  WEIGHT_MASK,
  WEIGHT_SCALE,
  type Spelling,
} from '../../../src/features/language/server/tagger/features';

/** A sentence, and for each place which of its choices agree with the treebank. */
export interface Example {
  sentence: Spelling[];
  right: boolean[][];
}

const EPOCHS = 10;
const LEARNING_RATE = 0.07;
/** Hiding some features at each step keeps the tagger from leaning on words that it has seen. */
const DROPOUT = 0.25;

interface Node {
  features: number[];
  isRight: boolean;
  /** Features of the step from each node of the place before. */
  steps: number[][];
}

function seededRandom(): () => number {
  let state = 1;
  return () => (state = (state * 48271) % 0x7fffffff) / 0x7fffffff;
}

function lattice({ sentence, right }: Example, keep: () => boolean): Node[][] {
  return sentence.map((spelling, at) => {
    const isAmbiguous = spelling.choices.length > 1;
    const context = isAmbiguous ? contextFeatures(sentence, at).filter(keep) : [];
    const kept: boolean[] = [];
    return spelling.choices.map((choice, index) => {
      const own = isAmbiguous ? [...choiceFeatures(sentence, at, choice), ...ownFeatures(spelling, choice)] : [];
      return {
        features: [
          ...context.map((feature) => feature + choice.posIndex),
          ...own.filter((_, kind) => (kept[kind] ??= keep())),
        ],
        isRight: right[at]?.[index] ?? false,
        steps: sentence[at - 1]?.choices.map((before) => pairFeatures(before, choice)) ?? [[]],
      };
    });
  });
}

const total = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);

function normalised(values: readonly number[]): number[] {
  const sum = total(values);
  return values.map((value) => value / sum);
}

/** The probability of each step (place, node, node before), given each step's unnormalised odds: forward-backward. */
function stepProbabilities(odds: readonly number[][][]): number[][][] {
  const arriving = [[1]];
  for (const [at, nodes] of odds.entries()) {
    arriving.push(
      normalised(nodes.map((steps) => total(steps.map((step, from) => step * (arriving[at]?.[from] ?? 0))))),
    );
  }
  const probabilities: number[][][] = [];
  let ofNodes = arriving.at(-1) ?? [];
  for (let at = odds.length - 1; at >= 0; at--) {
    const here = (odds[at] ?? []).map((steps, node) => {
      const ways = steps.map((step, from) => step * (arriving[at]?.[from] ?? 0));
      const scale = (ofNodes[node] ?? 0) / (total(ways) || 1);
      return ways.map((way) => way * scale);
    });
    probabilities[at] = here;
    ofNodes = (arriving[at] ?? []).map((_, from) => total(here.map((steps) => steps[from] ?? 0)));
  }
  return probabilities;
}

/** Fits a conditional random field by AdaGrad. Any of a place's right choices will do. */
export function fitWeights(examples: readonly Example[]): Int8Array {
  const weights = new Float32Array(WEIGHT_COUNT);
  const squares = new Float32Array(WEIGHT_COUNT).fill(0.1);
  const random = seededRandom();
  const nudge = (features: readonly number[], gradient: number) => {
    if (Math.abs(gradient) < 0.002) return;
    for (const feature of features) {
      const at = feature & WEIGHT_MASK;
      const square = (squares[at] ?? 0) + gradient * gradient;
      squares[at] = square;
      weights[at] = (weights[at] ?? 0) + (LEARNING_RATE * gradient) / Math.sqrt(square);
    }
  };

  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const shuffled = examples.map((example) => ({ example, rank: random() })).sort((a, b) => a.rank - b.rank);
    for (const { example } of shuffled) {
      const places = lattice(example, () => random() >= DROPOUT);
      const odds = places.map((nodes) =>
        nodes.map(({ features, steps }) => {
          const score = sumWeights(weights, features);
          return steps.map((step) => Math.exp(score + sumWeights(weights, step)));
        }),
      );
      const believed = stepProbabilities(odds);
      const wanted = stepProbabilities(
        odds.map((nodes, at) => nodes.map((steps, node) => (places[at]?.[node]?.isRight ? steps : steps.map(() => 0)))),
      );
      places.forEach((nodes, at) =>
        nodes.forEach(({ features, steps }, node) => {
          const gradients = steps.map(
            (_, from) => (wanted[at]?.[node]?.[from] ?? 0) - (believed[at]?.[node]?.[from] ?? 0),
          );
          steps.forEach((step, from) => nudge(step, gradients[from] ?? 0));
          nudge(features, total(gradients));
        }),
      );
    }
  }
  return Int8Array.from(weights, (weight) => Math.max(-127, Math.min(127, Math.round(weight * WEIGHT_SCALE))));
}
