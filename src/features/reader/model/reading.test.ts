import { fairTimeMs, paragraphsToFill } from './reading';

test('a fair time grows with the article, and is never a mere glance', () => {
  expect([3, 60].map(fairTimeMs)).toEqual([5000, 15_000]);
});

test('a screenful is counted from the paragraph at which the article opens', () => {
  const text = { lang: 'es', paragraphs: Array(10).fill('x'.repeat(400)) };
  expect([-1, 4, 9].map((from) => paragraphsToFill(text, from, 700))).toEqual([3, 7, 10]);
  expect(paragraphsToFill({ ...text, lang: 'ja' }, -1, 700)).toBe(2);
});
