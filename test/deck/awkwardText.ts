import fc from 'fast-check';

/** Cards that an importer or a spreadsheet is likely to misread. */
export const AWKWARD_CARDS = [
  { lemma: 'hora punta', definition: 'rush hour: "7:30", roughly\nfewer than <5 seats' },
  { lemma: '#etiqueta', definition: '=tag' },
  { lemma: '-mente', definition: '+ly,=1+1;@x' },
  { lemma: '"citado"', definition: 'a\tb  c &amp; [sound:x.mp3] {{c1::d}} \\(x\\) [$]y[/$]' },
  { lemma: '辛い', reading: 'からい', definition: 'حارّ.', note: '<script>alert(1)</script> 🌶️' },
];

const PIECES = [
  ...'=+-@#,;:|"\'<>&[]{}()\\$ \t\nañ語',
  '[sound:a]',
  '{{Front}}',
  '[[type:Back]]',
  '<b>',
  '&lt;',
  '[latex]',
];

/** Never blank, as no word is. */
export const awkwardText = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 12 })
  .map((pieces) => pieces.join(''))
  .filter((text) => text.trim() !== '');
