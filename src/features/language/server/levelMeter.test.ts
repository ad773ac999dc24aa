import type { Lang } from '../../../shared/model/languages';
import { LEVELS } from '../../../shared/model/levels';
import { distanceFromBand, LEVEL_BANDS } from './levelBands';
import { loadAnalyser } from './loadAnalyser';

async function difficulty(lang: Lang, ...paragraphs: string[]): Promise<number> {
  const analyser = await loadAnalyser(lang);
  return analyser.difficulty(paragraphs.map((text) => ({ text, ...analyser.analyse(text) })));
}

// Model-written.
const LEVELLED: [Lang, string, string, string][] = [
  [
    'en',
    'The city has a new bridge. It is very long. Many people came to see it. They are happy.',
    'The city opened a new bridge on Monday after three years of work. Officials expect it to reduce traffic in the crowded centre.',
    'After years of wrangling over spiralling costs, the city has inaugurated a bridge that officials contend will ease the chronic congestion in its historic centre.',
  ],
  [
    'ru',
    'В городе есть новый мост. Он очень большой. Люди пришли посмотреть на него. Они рады.',
    'В понедельник в городе открыли новый мост, строительство которого продолжалось три года. Чиновники ожидают, что он уменьшит пробки в переполненном центре.',
    'После многолетних споров о растущих издержках город ввёл в эксплуатацию мост, призванный, по заверениям чиновников, разгрузить исторический центр.',
  ],
  [
    'zh',
    '城市有一座新桥。桥很长。很多人来看。他们很高兴。',
    '经过三年的建设，这座城市星期一开通了一座新桥。官员希望它能减少市中心的交通问题。',
    '在围绕成本飙升争论多年之后，该市终于启用了一座大桥，官员声称此举将缓解长期困扰历史城区的拥堵顽疾。',
  ],
];

test.each(LEVELLED)('%s texts fall in the band of their level, in order', async (lang, ...texts) => {
  const scores = await Promise.all(texts.map((text) => difficulty(lang, text)));
  expect(LEVELS.map((level, at) => distanceFromBand(level, scores[at] ?? NaN))).toEqual([0, 0, 0]);
  expect(distanceFromBand('advanced', scores[0] ?? NaN)).toBeLessThan(0);
  expect(distanceFromBand('beginner', scores[2] ?? NaN)).toBeGreaterThan(0);
});

test('rare words and long sentences each make a text harder; names and numbers do not', async () => {
  const plain = await difficulty('en', 'She saw a big house. He saw a new car.');
  expect(await difficulty('en', 'She saw a palatial abode. He saw a derelict barge.')).toBeGreaterThan(plain);
  expect(await difficulty('en', 'She saw a big house, he saw a new car.')).toBeGreaterThan(plain);
  expect(await difficulty('en', 'Okonkwo saw 4071 big houses. Szymborska saw a new car.')).toBeCloseTo(plain, 1);
});

test('how a text is divided into paragraphs makes no difference', async () => {
  const sentences = ['Officials inspected the bridge.', 'Engineers found that the bridge had corroded.'];
  expect(await difficulty('en', ...sentences)).toBe(await difficulty('en', sentences.join(' ')));
});

test('the distance from a band is measured from its nearer edge', () => {
  const { min, max } = LEVEL_BANDS.intermediate;
  expect([min - 1, min, max, max + 1].map((score) => distanceFromBand('intermediate', score))).toEqual([-1, 0, 0, 1]);
});
