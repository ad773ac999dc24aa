import { textToSpeak, voicesFor } from './voices';

const chosen = (lang, voices) =>
  voicesFor(
    voices.map(([identifier, language, more]) => ({ identifier, language, ...more })),
    lang,
  ).map(({ identifier }) => identifier);

test('natural voices come first, then our variety, those that work offline and the finer ones', () => {
  const voices = [
    ['com.apple.eloquence.pt-BR.Eddy', 'pt-BR'],
    ['lisbon', 'pt-PT'],
    ['pt-br-x-afs-network', 'pt-BR', { quality: 'Enhanced' }],
    ['plain', 'pt_BR'],
    ['fine', 'pt-BR', { quality: 'Enhanced' }],
    ['english', 'en-US'],
  ];
  expect(chosen('pt', voices)).toEqual([
    'fine',
    'plain',
    'pt-br-x-afs-network',
    'lisbon',
    'com.apple.eloquence.pt-BR.Eddy',
  ]);
});

test('Cantonese does not read Mandarin, nor Estonian Spanish', () => {
  expect(
    chosen('zh', [
      ['hk', 'zh-HK'],
      ['yue', 'yue-HK'],
      ['tw', 'zh-TW'],
      ['cn', 'cmn-CN'],
    ]),
  ).toEqual(['cn', 'tw']);
  expect(chosen('es', [['estonian', 'est-EE']])).toEqual([]);
});

test('Chinese is spoken from its characters, not from pinyin', () => {
  expect(textToSpeak('zh', '银行', 'yínháng')).toBe('银行');
});
