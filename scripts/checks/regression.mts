import { createHash } from 'node:crypto';

export interface Example {
  features: string[];
  isPositive: boolean;
}

const EPOCHS = 12;
const RATE = 0.08;
const SMALLEST_WEIGHT = 0.05;

export function seededRandom(seed: string): () => number {
  let draws = 0;
  return () => createHash('sha1').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
}

/** Logistic regression, as the rows of a word table. `decay` pulls each weight towards zero. */
export function fitWeights(examples: readonly Example[], decay: number): [string, string][] {
  const random = seededRandom('order');
  const shuffled = examples.map((example) => ({ ...example, order: random() })).sort((a, b) => a.order - b.order);
  const weights = new Map<string, number>();
  for (let epoch = 0; epoch < EPOCHS; epoch++) {
    const rate = RATE / Math.sqrt(epoch + 1);
    for (const { features, isPositive } of shuffled) {
      const odds = features.reduce((sum, feature) => sum + (weights.get(feature) ?? 0), 0);
      const error = Number(isPositive) - 1 / (1 + Math.exp(-odds));
      for (const feature of features)
        weights.set(feature, (weights.get(feature) ?? 0) * (1 - decay * rate) + rate * error);
    }
  }
  return [...weights].flatMap(([feature, weight]): [string, string][] =>
    Math.abs(weight) >= SMALLEST_WEIGHT ? [[feature, weight.toFixed(2)]] : [],
  );
}
