import { asPlainText, digitsOf, typedWholeNumber } from './typedText';

test.each([
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '０１２３４５６７８９',
  '০১২৩৪৫৬৭৮৯',
  '𝟘𝟙𝟚𝟛𝟜𝟝𝟞𝟟𝟠𝟡',
  '\u200F01234 567-89\n',
])('the digits %j are read', (typed) => expect(digitsOf(typed)).toBe('0123456789'));

test('an address from a Japanese keyboard, or pasted with direction marks, is the plain one', () => {
  expect(asPlainText('\u202Aａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ\u202C')).toBe('ana@example.com');
});

test('only a whole number is a number', () => {
  expect([' ३० ', '007', '0'].map(typedWholeNumber)).toEqual([30, 7, 0]);
  expect(['', '-5', '1.5', '1e2', '2 0'].map(typedWholeNumber)).toEqual(Array(5).fill(undefined));
});
