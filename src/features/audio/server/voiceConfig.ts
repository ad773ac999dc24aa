import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const voiceConfigSchema = z.object({
  audio: z.object({ sample_rate: z.int().positive() }),
  espeak: z.object({ voice: z.string() }),
  language: z.object({ code: z.string() }).optional(),
  inference: z.object({ noise_scale: z.number(), length_scale: z.number(), noise_w: z.number() }),
  phoneme_type: z.string().default('espeak'),
  phoneme_id_map: z.record(z.string(), z.array(z.int())),
  num_speakers: z.int().default(1),
});
export type VoiceConfig = z.infer<typeof voiceConfigSchema>;

/** The `.onnx.json` that Piper keeps beside each model. */
export async function readVoiceConfig(modelPath: string): Promise<VoiceConfig> {
  const configPath = `${modelPath}.json`;
  const config = await readFile(configPath, 'utf8')
    .then((json) => voiceConfigSchema.parse(JSON.parse(json)))
    .catch(() => {
      throw new Error(`${path.basename(configPath)} is missing or is not a Piper voice's configuration`);
    });
  if (!/espeak/i.test(config.phoneme_type)) {
    throw new Error(`${path.basename(modelPath)} takes "${config.phoneme_type}" phonemes, and only eSpeak's are made`);
  }
  return config;
}
