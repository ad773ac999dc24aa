import { PALETTES } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [lighter, darker] = [luminance(first), luminance(second)].sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXTS = ['ink', 'muted', 'accent', 'danger', 'beginner', 'intermediate', 'advanced'];
const GROUNDS = ['paper', 'raised', 'sunken', 'accentWash', 'highlight'];

// WCAG AA asks 4.5 of text and 3 of a control's edge.
const PAIRS = [
  ...TEXTS.flatMap((text) => GROUNDS.map((ground) => [text, ground, 4.5])),
  ['onAccent', 'accent', 4.5],
  ['onAccent', 'ink', 4.5],
  ['outline', 'paper', 3],
  ['outline', 'raised', 3],
];

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

test.each(Object.entries(PALETTES))('every colour of the %s theme can be read on every ground', (_, colors) => {
  expect(PAIRS.filter(([front, back, least]) => contrast(colors[front], colors[back]) < least)).toEqual([]);
});
