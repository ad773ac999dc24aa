import type { Lang } from '../../src/shared/model/languages';

type Spellings = [latin: string, ru: string, zh: string, ja: string, hi: string, ar: string];

/** Model-written. Each half of the stories gets its own half of the names and remarks. */
// prettier-ignore
const NAMES: Spellings[] = [
  ['Peter Wilkinson', 'Питер Уилкинсон', '彼得·威尔金森', 'ピーター・ウィルキンソン', 'पीटर विल्किंसन', 'بيتر ويلكنسون'],
  ['Susan Hoffman', 'Сьюзан Хоффман', '苏珊·霍夫曼', 'スーザン・ホフマン', 'सुज़ैन हॉफमैन', 'سوزان هوفمان'],
  ['Angela Merkel', 'Ангела Меркель', '安格拉·默克尔', 'アンゲラ・メルケル', 'एंजेला मर्केल', 'أنجيلا ميركل'],
  ['Nelson Mandela', 'Нельсон Мандела', '纳尔逊·曼德拉', 'ネルソン・マンデラ', 'नेल्सन मंडेला', 'نيلسون مانديلا'],
  ['Toronto', 'Торонто', '多伦多', 'トロント', 'टोरंटो', 'تورونتو'],
  ['Budapest', 'Будапешт', '布达佩斯', 'ブダペスト', 'बुडापेस्ट', 'بودابست'],
  ['Kowalski', 'Ковальский', '科瓦尔斯基', 'コワルスキー', 'कोवाल्स्की', 'كوالسكي'],
  ['Lindqvist', 'Линдквист', '林德奎斯特', 'リンドクヴィスト', 'लिंडक्विस्ट', 'ليندكفيست'],
  ['Carlos Mendoza', 'Карлос Мендоса', '卡洛斯·门多萨', 'カルロス・メンドーサ', 'कार्लोस मेंडोज़ा', 'كارلوس ميندوزا'],
  ['Fatima Rahman', 'Фатима Рахман', '法蒂玛·拉赫曼', 'ファティマ・ラーマン', 'फ़ातिमा रहमान', 'فاطمة رحمن'],
  ['Portugal', 'Португалия', '葡萄牙', 'ポルトガル', 'पुर्तगाल', 'البرتغال'],
  ['Venezuela', 'Венесуэла', '委内瑞拉', 'ベネズエラ', 'वेनेज़ुएला', 'فنزويلا'],
  ['Siemens', 'Сименс', '西门子', 'シーメンス', 'सीमेंस', 'سيمنز'],
  ['Nokia', 'Нокиа', '诺基亚', 'ノキア', 'नोकिया', 'نوكيا'],
  ['Gordon Smith', 'Гордон Смит', '戈登·史密斯', 'ゴードン・スミス', 'गॉर्डन स्मिथ', 'غوردون سميث'],
  ['Helen Brown', 'Хелен Браун', '海伦·布朗', 'ヘレン・ブラウン', 'हेलेन ब्राउन', 'هيلين براون'],
  ['Hiroshi Tanaka', 'Хироси Танака', '田中浩', '田中浩', 'हिरोशी तनाका', 'هيروشي تاناكا'],
  ['Zhang Wei', 'Чжан Вэй', '张伟', 'チャン・ウェイ', 'झांग वेई', 'تشانغ وي'],
  ['Nairobi', 'Найроби', '内罗毕', 'ナイロビ', 'नैरोबी', 'نيروبي'],
  ['Amsterdam', 'Амстердам', '阿姆斯特丹', 'アムステルダム', 'एम्स्टर्डम', 'أمستردام'],
];

const COLUMN: Partial<Record<Lang, number>> = { ru: 1, zh: 2, ja: 3, hi: 4, ar: 5 };

export const namesIn = (lang: Lang): string[] => NAMES.map((spellings) => spellings[COLUMN[lang] ?? 0] ?? '');

/** A clause that brings in a name or a number at the X. */
export const CLAUSES: Record<Lang, { name: string; number: string }> = {
  en: { name: ', according to X', number: ', with X people' },
  es: { name: ', según X', number: ', con X personas' },
  fr: { name: ', selon X', number: ', avec X personnes' },
  de: { name: ', so X', number: ', mit X Menschen' },
  pt: { name: ', segundo X', number: ', com X pessoas' },
  ru: { name: ', как сообщает X', number: ', всего X человек' },
  zh: { name: '，X也这样认为', number: '，共有X人' },
  ja: { name: 'とXが伝えた', number: '（X人）' },
  hi: { name: ', X के अनुसार', number: ', कुल X लोग' },
  ar: { name: '، بحسب ما ذكر X', number: '، مع X شخصًا' },
};

export const SPELLED_NUMBERS: Record<Lang, string[]> = {
  en: ['forty-seven', 'three hundred'],
  es: ['cuarenta y siete', 'trescientas'],
  fr: ['quarante-sept', 'trois cents'],
  de: ['siebenundvierzig', 'dreihundert'],
  pt: ['quarenta e sete', 'trezentas'],
  ru: ['сорок семь', 'триста'],
  zh: ['四十七', '三百'],
  ja: ['四十七', '三百'],
  hi: ['सैंतालीस', 'तीन सौ'],
  ar: ['سبعة وأربعين', 'ثلاثمائة'],
};

/** What models say around an answer: two openings, then two closings. */
// prettier-ignore
export const REMARKS: Record<Lang, string[]> = {
  en: ['Sure! Here is the translation:', 'Below is a simpler version of the article.', 'I hope this helps!', 'Let me know if you would like any changes.'],
  es: ['Aquí tienes la traducción:', 'Claro, esta es la versión en español.', 'Espero que te sirva.', 'Si necesitas algo más, dímelo.'],
  fr: ['Voici la traduction :', 'Bien sûr, voici le texte en français.', 'J’espère que cela vous aide.', 'N’hésitez pas à me demander des modifications.'],
  de: ['Hier ist die Übersetzung:', 'Gerne, hier kommt der Text auf Deutsch.', 'Ich hoffe, das hilft.', 'Sagen Sie mir Bescheid, wenn ich etwas ändern soll.'],
  pt: ['Aqui está a tradução:', 'Claro, segue o texto em português.', 'Espero ter ajudado.', 'Se precisar de mais alguma coisa, é só falar.'],
  ru: ['Вот перевод:', 'Конечно, ниже приведён текст на русском языке.', 'Надеюсь, это поможет.', 'Дайте знать, если нужно что-то изменить.'],
  zh: ['以下是翻译：', '好的，这是中文版本。', '希望对你有帮助。', '如需修改，请告诉我。'],
  ja: ['以下が翻訳です。', 'はい、こちらが日本語訳です。', 'お役に立てれば幸いです。', '修正が必要でしたらお知らせください。'],
  hi: ['यह रहा अनुवाद:', 'ज़रूर, हिंदी संस्करण नीचे दिया गया है।', 'आशा है इससे मदद मिलेगी।', 'कोई बदलाव चाहिए तो बताइए।'],
  ar: ['إليك الترجمة:', 'بالطبع، فيما يلي النص بالعربية.', 'آمل أن يكون هذا مفيدًا.', 'أخبرني إذا أردت أي تعديل.'],
};

const SIMPLIFIED =
  '这个们说为国会来时对发过经现与关员问长开间动进东车门见报无从还没实学业议认应将选让据场总统两队该华并';
const TRADITIONAL =
  '這個們說為國會來時對發過經現與關員問長開間動進東車門見報無從還沒實學業議認應將選讓據場總統兩隊該華並';

export const toTraditional = (text: string): string =>
  [...text].map((character) => TRADITIONAL[SIMPLIFIED.indexOf(character)] ?? character).join('');
