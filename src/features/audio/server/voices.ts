import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Lang } from '../../../shared/model/languages';
import { downloadFile, type DownloadProgress } from '../../../shared/server/download';
import { messageOf } from '../../../shared/server/errors';
import { readVoiceConfig } from './voiceConfig';

/** Piper voices whose licences allow commercial use. The other languages have none that takes eSpeak's phonemes. */
export const DEFAULT_VOICES: Partial<Record<Lang, string>> = {
  en: 'en_US-ljspeech-medium',
  es: 'es_ES-davefx-medium',
  fr: 'fr_FR-siwis-medium',
  de: 'de_DE-thorsten-medium',
  pt: 'pt_BR-cadu-medium',
  ru: 'ru_RU-denis-medium',
};

export interface VoiceShelf {
  voicesDir: string;
  /** The Hugging Face hub, or a mirror of it. */
  hubUrl?: string;
  onDownload?: (progress: DownloadProgress & { name: string }) => void;
}

/** By Piper's naming, such as `hi_IN-…`, and for any other name by its configuration. */
async function languageOf(modelPath: string): Promise<string | undefined> {
  const named = /^([a-z]{2})(_[A-Z]{2}\b|\.onnx$)/.exec(path.basename(modelPath))?.[1];
  if (named) return named;
  const config = await readVoiceConfig(modelPath).catch(() => undefined);
  return (config?.language?.code ?? config?.espeak.voice)?.split(/[_-]/)[0];
}

/** The model in the folder for this language. One that the operator added goes before the default. */
export async function findVoice(voicesDir: string, lang: Lang): Promise<string | undefined> {
  const files = await readdir(voicesDir, { recursive: true }).catch((): string[] => []);
  const models = files.filter((file) => file.endsWith('.onnx')).map((file) => path.resolve(voicesDir, file));
  const languages = await Promise.all(models.sort().map(languageOf));
  const suitable = models.filter((_, index) => languages[index] === lang);
  return suitable.find((model) => path.basename(model, '.onnx') !== DEFAULT_VOICES[lang]) ?? suitable[0];
}

/** Downloads one of the hub's voices, and returns its model's path. */
export async function downloadVoice(name: string, shelf: VoiceShelf, signal: AbortSignal): Promise<string> {
  const { voicesDir, hubUrl = process.env.HF_ENDPOINT || 'https://huggingface.co', onDownload } = shelf;
  const folder = `${name.slice(0, 2)}/${name.replaceAll('-', '/')}`;
  const url = `${hubUrl.replace(/\/$/, '')}/rhasspy/piper-voices/resolve/main/${folder}/${name}.onnx`;
  const modelPath = path.resolve(voicesDir, `${name}.onnx`);
  try {
    // The model comes last, since it is what marks a voice as present.
    await downloadFile({ url: `${url}.json`, path: `${modelPath}.json`, signal });
    await downloadFile({ url, path: modelPath, signal, onProgress: (progress) => onDownload?.({ name, ...progress }) });
    return modelPath;
  } catch (error) {
    throw new Error(`${name} could not be downloaded (${messageOf(error)})`);
  }
}
