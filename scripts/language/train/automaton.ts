import { SEPARATOR } from '../../../src/features/language/server/tagger/lexicon';

/** Builds what `readLexicon` reads. No record may be the start of another. */
export function buildAutomaton(recordsByKey: ReadonlyMap<string, readonly string[]>): [Uint32Array, Uint16Array] {
  const targets = [0];
  const labels = [0];
  const states = new Map<string, number>();

  /** The state that accepts the sorted strings `from` to `to`, which agree up to `depth`. */
  function build(strings: string[], from: number, to: number, depth: number, tail: (text: string) => number): number {
    const first = strings[from] ?? '';
    if (first.length === depth) return tail(first);
    const edges: [label: number, target: number][] = [];
    for (let start = from, end = from; start < to; start = end) {
      const label = strings[start]?.charCodeAt(depth) ?? 0;
      while (end < to && strings[end]?.charCodeAt(depth) === label) end++;
      edges.push([label, build(strings, start, end, depth + 1, tail)]);
    }
    const signature = edges.join();
    let state = states.get(signature);
    if (state === undefined) {
      states.set(signature, (state = targets.length));
      edges.forEach(([label, target], at) => {
        labels.push(label);
        targets.push(target * 2 + Number(at === edges.length - 1));
      });
    }
    return state;
  }

  const recordStates = new Map<string, number>();
  function recordState(path: string): number {
    const records = [...new Set(recordsByKey.get(path.slice(0, -1)))].sort();
    const signature = records.join('\n');
    const state = recordStates.get(signature) ?? build(records, 0, records.length, 0, () => 0);
    recordStates.set(signature, state);
    return state;
  }

  const paths = [...recordsByKey.keys()].map((key) => key + SEPARATOR).sort();
  targets[0] = build(paths, 0, paths.length, 0, recordState) * 2;
  return [Uint32Array.from(targets), Uint16Array.from(labels)];
}
