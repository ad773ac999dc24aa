import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { scriptOf, secondsOf } from '../../../../test/audio/scripts';
import { siteForEachTest } from '../../../../test/sources/gathering';
import { serve } from '../../../../test/sources/loopbackSite';
import { createNarrator, type Narrator } from './narrator';
import { findVoice } from './voices';

const NAME = 'en_US-ljspeech-medium.onnx';
const HUB_PATH = `/rhasspy/piper-voices/resolve/main/en/en_US/ljspeech/medium/${NAME}`;
const CONFIG = {
  audio: { sample_rate: 22_050 },
  espeak: { voice: 'hi' },
  inference: { noise_scale: 0.6, length_scale: 1, noise_w: 0.8 },
  phoneme_id_map: { _: [0] },
};
const script = scriptOf('en', 'A new library', [
  ['It opened on Monday.', 'Many families came, and they borrowed books.'],
]);

const hub = siteForEachTest();
const onProblem = jest.fn();
const onDownload = jest.fn();
let voicesDir: string;
let narrator: Narrator;

beforeEach(() => {
  jest.clearAllMocks();
  voicesDir = mkdtempSync(path.join(tmpdir(), 'newsvocab-voices-'));
  narrator = createNarrator({ voicesDir, hubUrl: hub.origin, onProblem, onDownload });
});
afterEach(() => narrator.close().finally(() => rmSync(voicesDir, { recursive: true })));

function addVoice(name: string, config: object = CONFIG): string {
  const model = path.join(voicesDir, name);
  mkdirSync(path.dirname(model), { recursive: true });
  writeFileSync(model, 'not a model');
  writeFileSync(`${model}.json`, JSON.stringify(config));
  return model;
}

test('a language without a voice is left to the device, silently', async () => {
  expect([await narrator.hasVoice('en'), await narrator.hasVoice('hi')]).toEqual([true, false]);
  expect(await narrator.narrate({ ...script, lang: 'hi' })).toBeNull();
  expect([hub.requests, onProblem.mock.calls]).toEqual([[], []]);
});

test("the operator's voice is found by its name or its configuration, before the default", async () => {
  addVoice(NAME);
  const [english, hindi] = [addVoice('mine/en_US-zoe-high.onnx'), addVoice('grandmother.onnx')];
  expect([await findVoice(voicesDir, 'en'), await findVoice(voicesDir, 'hi')]).toEqual([english, hindi]);
  expect(await narrator.hasVoice('hi')).toBe(true);
});

function breakOffDownload() {
  const leftByKilledRun = path.join(voicesDir, `${NAME}.1.part`);
  writeFileSync(leftByKilledRun, 'half');
  utimesSync(leftByKilledRun, 0, 0);
  hub.routes[`${HUB_PATH}.json`] = serve(JSON.stringify(CONFIG));
  hub.routes[HUB_PATH] = (response) =>
    response.writeHead(200, { 'content-length': 99 }).write('half', () => response.destroy());
}

test.each([
  ['is not on the hub', () => undefined, 'HTTP 404'],
  ['breaks off in download', breakOffDownload, 'could not be downloaded'],
  ['is not a model', () => addVoice(NAME), 'cannot be loaded'],
  ['has no usable configuration', () => addVoice(NAME, {}), `${NAME}.json is missing`],
  ['takes other phonemes', () => addVoice(NAME, { ...CONFIG, phoneme_type: 'pinyin' }), 'pinyin'],
])('a voice that %s is reported once and not tried again', async (_, arrange, reason) => {
  arrange();
  expect(await Promise.all([narrator.narrate(script), narrator.narrate(script)])).toEqual([null, null]);
  expect(onProblem.mock.calls).toEqual([[expect.stringContaining(reason)]]);
  expect(await narrator.hasVoice('en')).toBe(false);
  expect(new Set(hub.requests).size).toBe(hub.requests.length);
  expect(readdirSync(voicesDir).filter((file) => file.endsWith('.part'))).toEqual([]);
});

test('closing abandons a download', async () => {
  const asked = new Promise((resolve) => (hub.routes[`${HUB_PATH}.json`] = resolve));
  const narration = narrator.narrate(script);
  await asked;
  await narrator.close();
  expect([await narration, onProblem.mock.calls]).toEqual([null, []]);
});

const realModel = path.resolve(process.env.TEST_VOICES_DIR ?? '', NAME);

(process.env.TEST_VOICES_DIR ? describe : describe.skip)('with a real voice', () => {
  test('downloads it when first needed, with progress, and narrates', async () => {
    const model = readFileSync(realModel);
    hub.routes[`${HUB_PATH}.json`] = serve(readFileSync(`${realModel}.json`));
    hub.routes[HUB_PATH] = (response) => response.writeHead(200, { 'content-length': model.length }).end(model);

    const { mp3, timings } = await narrator.narrate(script);
    const [headline, short, long] = timings.map(({ startSeconds, endSeconds }) => endSeconds - startSeconds);
    expect(headline).toBeGreaterThan(0.5);
    expect(long).toBeGreaterThan(short * 1.4);
    expect(secondsOf(mp3) - timings[2].endSeconds).toBeCloseTo(0.4, 0);
    expect(onDownload).toHaveBeenLastCalledWith({
      name: 'en_US-ljspeech-medium',
      doneBytes: model.length,
      totalBytes: model.length,
    });
    expect(existsSync(path.join(voicesDir, NAME))).toBe(true);

    expect(await narrator.narrate(script)).not.toBeNull();
    expect(hub.requests).toHaveLength(2);
  });

  test('uses a voice that the operator adds for a language that has none', async () => {
    const config = { ...JSON.parse(readFileSync(`${realModel}.json`, 'utf8')), espeak: { voice: 'hi' } };
    const model = addVoice('hi_IN-added-medium.onnx', config);
    rmSync(model);
    symlinkSync(realModel, model);
    const { timings } = await narrator.narrate(scriptOf('hi', 'नया पुस्तकालय', [['यह सोमवार को खुला।']]));
    expect(timings[1].endSeconds - timings[1].startSeconds).toBeGreaterThan(0.5);
    expect(hub.requests).toEqual([]);
  });
});
