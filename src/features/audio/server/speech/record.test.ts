import { scriptOf, secondsOf } from '../../../../../test/audio/scripts';
import { record } from './record';

test.each([16_000, 22_050])('times every sentence of a %d Hz voice, from the headline on', async (sampleRate) => {
  const say = jest.fn(async (text: string) =>
    Float32Array.from({ length: text === '…' ? 0 : sampleRate }, (_, at) => Math.sin(at / 9)),
  );
  const { mp3, timings } = await record(
    scriptOf('en', 'News', [
      ['One.', 'Two.'],
      ['…', 'Three.'],
    ]),
    { sampleRate, say },
  );

  expect(say.mock.calls.flat()).toEqual(['News', 'One.', 'Two.', '…', 'Three.']);
  expect(timings.map(Object.values)).toEqual([
    [-1, 0, 0.05, 1.05],
    [0, 0, 1.85, 2.85],
    [0, 1, 3.2, 4.2],
    [1, 0, 5, 5],
    [1, 1, 5.35, 6.35],
  ]);
  expect(secondsOf(mp3)).toBeCloseTo(6.75, 1);
});
