import { readByStem } from './kana';
import type { Morpheme } from './morphemes';

/** A spelling with several readings, and the neighbours that choose one. The first rule that fits is taken. */
type Rule = [text: string, reading: string, when: { before?: RegExp; after?: RegExp; lemma?: string }];

const ADVERBS = '(?:[^、。をにへがはで]{0,3}[にでく]|再び|また|すぐ|よく|毎[日年週月朝]|初めて|\\d+[回度])?';
const OBJECT = new RegExp(`を、?(?:[^、。をへがは]{0,12}[にでくら]、?)?${ADVERBS}$`);
const DESTINATION = /(?:[にへ]|まで)[はも]?(?:また|よく|すぐ)?$/;
const RELATIVE_EVENT =
  /^[たて](?:いた|いる)?(?:調査|実験|研究|会見|演説|試験|検査|手術|投票|選挙|分析|インタビュー|アンケート)/;
const OPENS_ITSELF = /(?:ドア|窓|店|穴|戸|扉|鍵|ふた)[がは]$/;
const NUMBER = /[\d一二三四五六七八九十百千万何数]$/;

const RULES: Rule[] = [
  ['行っ', 'おこなっ', { after: RELATIVE_EVENT, lemma: '行う' }],
  ['行っ', 'いっ', { before: /を[^、。]{1,4}(?<![的も時日中前後重々速か])に$|[へて]$/, lemma: '行く' }],
  ['行っ', 'おこなっ', { before: OBJECT, lemma: '行う' }],
  ['行っ', 'いっ', { before: DESTINATION, lemma: '行く' }],
  ['行っ', 'いっ', { after: /^て[みきく]/, lemma: '行く' }],
  ['なし', 'なし', { before: /(?<!を)$/, after: /^(?![たてま])/, lemma: 'なし' }],
  ['良く', 'よく', { after: /^(?![なあてもはしすさ、]|ござ)/, lemma: '良く' }],
  ['より', 'より', { before: /に$/, after: /^(?!多|良|よ[いく]|高|大き|強|近)/, lemma: 'よる' }],
  ['通っ', 'かよっ', { before: /(?:[校学院園塾室ム]|仕事|会社|図書館)[にへ](?:毎日)?$/, lemma: '通う' }],
  ['通っ', 'とおっ', { before: /[をがは]$/, lemma: '通る' }],
  ['開い', 'あい', { before: OPENS_ITSELF }],
  ['開い', 'ひらい', {}],
  ['開く', 'あく', { before: OPENS_ITSELF }],
  ['開く', 'ひらく', {}],
  ['開き', 'あき', { before: OPENS_ITSELF }],
  ['開き', 'ひらき', {}],
  [
    '降り',
    'ふり',
    { before: /[雨雪灰][がはも]?[^、。を]{0,5}$/, after: /^(?:ま[しすせ]|そう|始|続|出|、)/, lemma: '降る' },
  ],
  ['降り', 'おり', { before: /(?:を|から|で)$/, lemma: '降りる' }],
  ['辛い', 'からい', { before: /(?:カレー|料理|味|スープ|キムチ|唐辛子|ソース|ラーメン)[^、。]{0,5}$/ }],
  ['辛い', 'からい', { after: /^(?:カレー|料理|味|スープ|キムチ|食べ物|もの|物|ソース|ラーメン)/ }],
  ['辛い', 'つらい', {}],
  ['方', 'かた', { before: /[のるな]$/, after: /^(?:々|[はも]|に(?!行|向|進)|です|が(?:い(?!い)|亡|来))/ }],
  ['何', 'なん', { after: /^(?:で|と|の|だ|て|\p{sc=Han})/u }],
  ['何', 'なに', {}],
  ['市場', 'いちば', { before: /(?:魚|朝|青果|野菜)の?$/ }],
  ['市場', 'いちば', { after: /^[でへに][^、。]{0,8}(?:野菜|魚|果物|買い物|肉)/ }],
  ['大勢', 'たいせい', { after: /^(?:を占|が判明|に影響|は決)/ }],
  ['大勢', 'おおぜい', {}],
  ['愛さ', 'あいさ', { lemma: '愛する' }],
  ['愛し', 'あいし', { lemma: '愛する' }],
  ['来れ', 'これ', { after: /^[なまた]/, lemma: '来る' }],
  ['日本', 'にほん', {}],
  ['日本人', 'にほんじん', {}],
  ['今日', 'こんにち', { after: /^(?:では|的)/ }],
  ['今日', 'きょう', {}],
  ['後', 'あと', { before: /[たのだ]$/ }],
  ['その間', 'そのあいだ', {}],
  ['間', 'あいだ', { before: /[のるい]$/ }],
  ['他', 'ほか', { before: /(?<!その)$/, after: /^[のにはも、]/ }],
  ['米', 'こめ', { before: /(?<!\p{sc=Han})$/u, after: /^[をがはもや]/ }],
  ['金', 'かね', { before: /(?<![\p{sc=Han}ァ-ヶー])$/u, after: /^[をがはも]/ }],
  ['後', 'のち', { before: /[はが、]$/, after: /^に/ }],
  ['下', 'もと', { before: /(?:状況|条件|指導|体制|政権|法|制度|支援|監督)の$/ }],
  ['人', 'り', { before: /(?<![\d,.])[12]$/ }],
  ['人', 'にん', { before: NUMBER }],
  ['人', 'じん', { before: /(?:[ァ-ヶー]|国)$/ }],
  ['人', 'ひと', { before: /(?<!\p{sc=Han})$/u }],
  ['月', 'がつ', { before: /[\d一二三四五六七八九十]$/ }],
  ['日', 'たち', { before: /月1$/ }],
  ['日', 'か', { before: /(?<!\d)(?:[2-9]|10|14|20|24)$/ }],
  ['日', 'にち', { before: NUMBER }],
  ['日間', 'かかん', { before: /(?<!\d)(?:[2-9]|10|14|20|24)$/ }],
  ['分', 'ぷん', { before: /[134680一三四六八十何]$/, after: /^(?!の[\d一二三])/ }],
  ['本', 'ぽん', { before: /[1680一六八十百]$/ }],
  ['本', 'ぼん', { before: /[3三千何]$/ }],
  ['匹', 'ぴき', { before: /[1680一六八十百]$/ }],
  ['匹', 'びき', { before: /[3三千何]$/ }],
  ['杯', 'ぱい', { before: /[1680一六八十百]$/ }],
  ['杯', 'ばい', { before: /[3三千何]$/ }],
];

const RULES_BY_TEXT = new Map(RULES.map(([text]) => [text, RULES.filter(([other]) => other === text)]));
const CONTEXT_LENGTH = 24;

/** IPADIC chooses among readings by part of speech alone, so it cannot tell 調査を行った from 駅へ行った. */
export function readInContext(sentence: string, morpheme: Morpheme): Morpheme {
  const rules = RULES_BY_TEXT.get(morpheme.text);
  if (!rules) return morpheme;
  const textBefore = sentence.slice(Math.max(0, morpheme.start - CONTEXT_LENGTH), morpheme.start).trimEnd();
  const textAfter = sentence.slice(morpheme.end, morpheme.end + CONTEXT_LENGTH);
  const rule = rules.find(
    ([, , { before, after }]) => (before?.test(textBefore) ?? true) && (after?.test(textAfter) ?? true),
  );
  return rule ? { ...morpheme, reading: rule[1], lemma: rule[2].lemma ?? morpheme.lemma } : morpheme;
}

/** A counter's sound changes with the number before it; a card shows its plain reading. */
const COUNTER_READINGS = new Map(
  Object.entries({ 人: 'にん', 日: 'にち', 日間: 'にちかん', 分: 'ふん', 本: 'ほん', 匹: 'ひき', 杯: 'はい' }),
);

export function lemmaReadingOf({ text, lemma, reading }: Morpheme, previous?: Morpheme): string | undefined {
  if (previous?.tag.startsWith('名詞,数') && COUNTER_READINGS.has(text)) return COUNTER_READINGS.get(text);
  const regular = reading && readByStem(text, reading, lemma);
  // The one verb whose kanji changes its sound as it inflects.
  return /(?<!出)来る$/.test(lemma) ? regular?.replace(/[きこ]る$/, 'くる') : regular;
}
