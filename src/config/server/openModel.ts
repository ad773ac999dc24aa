import path from 'node:path';
import type { Backend } from '../../shared/server/languageModel/backend';
import { createLanguageModel, type LanguageModel } from '../../shared/server/languageModel/languageModel';
import type { Settings } from './settings';
import type { Terminal } from './terminal';

const DEFAULT_MODEL = 'hf:giladgd/gemma-4-E4B-it-GGUF:Q4_K_M';

/** Nothing is downloaded, loaded or called before the first request. */
export async function openModel(settings: Settings, terminal: Terminal, mayDownload: boolean): Promise<LanguageModel> {
  const {
    llmBaseUrl: baseUrl,
    llmApiKey: apiKey,
    llmModel: model = DEFAULT_MODEL,
    llmConcurrency: concurrency,
  } = settings;
  async function openBackend(): Promise<Backend> {
    if (baseUrl) {
      const { serverBackend } = await import('../../shared/server/languageModel/serverBackend');
      return serverBackend({ baseUrl, apiKey, model });
    }
    const { embeddedBackend } = await import('../../shared/server/languageModel/embeddedBackend');
    const downloadDir = path.join(settings.dataDir, 'models');
    return embeddedBackend({ model, downloadDir, mayDownload, concurrency, onDownload: terminal.showDownload });
  }
  return createLanguageModel(model, await openBackend(), concurrency);
}
