import { availableParallelism } from 'node:os';
import { OfflineTts } from 'sherpa-onnx-node';
import { readVoiceConfig } from '../voiceConfig';
import { phonemesOf } from './phonemes';
import { phonemeIds, writeSherpaFiles } from './sherpaFiles';

export interface Voice {
  sampleRate: number;
  /** Mono samples; none for a sentence with nothing to say. */
  say(sentence: string): Promise<Float32Array>;
}

/** More threads gain little, and the API needs a core. */
const THREADS = availableParallelism() > 2 ? 2 : 1;

export async function loadVoice(modelPath: string, scratchDir: string): Promise<Voice> {
  const config = await readVoiceConfig(modelPath);
  const { default: loadEspeak } = await import('@echogarden/espeak-ng-emscripten');
  const espeak = new (await loadEspeak()).eSpeakNGWorker();
  // Piper also names eSpeak's voices by a regional code, such as "fr-fr" for "fr".
  const names = [config.espeak.voice, config.espeak.voice.replace(/-.*/, '')];
  if (!names.some((name) => espeak.set_voice(name) === 0)) throw new Error(`eSpeak has no voice "${names[0]}"`);

  const { noise_scale: noiseScale, noise_w: noiseScaleW, length_scale: lengthScale } = config.inference;
  const files = await writeSherpaFiles(modelPath, config, scratchDir);
  const engine = new OfflineTts({
    model: { vits: { ...files, noiseScale, noiseScaleW, lengthScale }, numThreads: THREADS },
  });
  const known = phonemeIds(config);

  return {
    sampleRate: config.audio.sample_rate,
    async say(sentence) {
      const codePoints = [...phonemesOf(sentence, (text) => espeak.synthesize_ipa(text).ipa)]
        .filter((phoneme) => known.has(phoneme))
        .flatMap((phoneme) => phoneme.codePointAt(0) ?? []);
      if (codePoints.length === 0) return new Float32Array();
      const generationConfig = { sid: 0, speed: 1, silenceScale: 1, phonemeCodepoints: [codePoints] };
      return (await engine.generateAsync({ text: '', generationConfig })).samples;
    },
  };
}
