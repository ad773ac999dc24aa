import { versionOf } from '../../../../test/reader/versions';
import { fairTimeMs, lastOnScreen } from './reading';

test('a fair time grows with the article, and is never a mere glance', () => {
  expect([3, 60].map(fairTimeMs)).toEqual([5000, 15_000]);
});

test('a screenful is counted from the paragraph at which the article opens', () => {
  const text = versionOf(['x'.repeat(50), ...Array(10).fill('x'.repeat(400))]);
  expect([-1, 4, 9].map((first) => lastOnScreen(text, first, 700, false))).toEqual([1, 6, 9]);
  expect(lastOnScreen({ ...text, lang: 'ja' }, -1, 700, true)).toBe(0);
});
