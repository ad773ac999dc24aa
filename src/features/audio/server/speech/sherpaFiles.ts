import { appendFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { VoiceConfig } from '../voiceConfig';

const METADATA_FIELD = 14;

/** A length-delimited Protocol Buffers field of under 128 bytes. */
const field = (number: number, bytes: Buffer): Buffer =>
  Buffer.concat([Buffer.of((number << 3) | 2, bytes.length), bytes]);

/** The phonemes that the engine can be given: it takes single code points. */
export const phonemeIds = (config: VoiceConfig): Map<string, number> =>
  new Map(
    Object.entries(config.phoneme_id_map).flatMap(([phoneme, [id]]) =>
      /^.$/u.test(phoneme) && id !== undefined ? [[phoneme, id] as const] : [],
    ),
  );

/**
 * sherpa-onnx wants inside the model what Piper keeps beside it. Fields appended to a Protocol Buffers message
 * become part of it, so a copy gets them and the operator's file stays as it is.
 */
export async function writeSherpaFiles(
  modelPath: string,
  config: VoiceConfig,
  folder: string,
): Promise<{ model: string; tokens: string }> {
  const model = path.join(folder, 'model.onnx');
  const tokens = path.join(folder, 'tokens.txt');
  const metadata = Object.entries({
    model_type: 'vits',
    comment: 'piper',
    language: config.espeak.voice,
    voice: config.espeak.voice,
    has_espeak: 1,
    n_speakers: config.num_speakers,
    sample_rate: config.audio.sample_rate,
  }).map(([key, value]) =>
    field(METADATA_FIELD, Buffer.concat([field(1, Buffer.from(key)), field(2, Buffer.from(String(value)))])),
  );
  await writeFile(model, await readFile(modelPath));
  await appendFile(model, Buffer.concat(metadata));
  await writeFile(tokens, [...phonemeIds(config)].map(([phoneme, id]) => `${phoneme} ${id}\n`).join(''));
  return { model, tokens };
}
