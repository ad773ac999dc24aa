import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { ChatHistoryItem, GbnfJsonObjectSchema, Llama, LlamaChat } from 'node-llama-cpp';
import { messageOf } from '../errors';
import {
  ModelUnavailable,
  TEMPERATURE,
  type Backend,
  type Message,
  type ModelReply,
  type ModelRequest,
} from './backend';

const CONTEXT_TOKENS = 8192;
const ADVICE = 'Set LLM_MODEL to a .gguf file or an hf: address, or LLM_BASE_URL to an OpenAI-compatible server.';

export interface EmbeddedModel {
  /** An `hf:` address, or the path of a `.gguf` file. */
  model: string;
  downloadDir: string;
  mayDownload: boolean;
  concurrency: number;
  onDownload(progress: { name: string; doneBytes: number; totalBytes: number }): void;
}

interface Loaded {
  llama: Llama;
  /** One for each request that may run at once. */
  freeChats: LlamaChat[];
}

async function findModelFile({ model, downloadDir, mayDownload, onDownload }: EmbeddedModel): Promise<string> {
  if (!model.startsWith('hf:')) {
    if (!existsSync(model)) throw new Error('there is no such file');
    return path.resolve(model);
  }
  const { resolveModelFile } = await import('node-llama-cpp');
  const downloaded = await resolveModelFile(model, { directory: downloadDir, download: false }).catch(() => null);
  if (downloaded) return downloaded;
  if (!mayDownload) throw new Error('it is not downloaded, and --no-pipeline does not download it');
  const hub = process.env.HF_ENDPOINT || 'https://huggingface.co';
  // Offline, the downloader would keep trying in silence for a quarter of an hour.
  await fetch(hub, { method: 'HEAD' }).catch(() => {
    throw new Error(`${hub} cannot be reached`);
  });
  return resolveModelFile(model, {
    directory: downloadDir,
    cli: false,
    onProgress: ({ downloadedSize, totalSize }) =>
      onDownload({ name: model, doneBytes: downloadedSize, totalBytes: totalSize }),
  });
}

async function load(settings: EmbeddedModel): Promise<Loaded> {
  const modelPath = await findModelFile(settings);
  const { getLlama, LlamaChat, LlamaLogLevel, resolveChatWrapper } = await import('node-llama-cpp');
  const llama = await getLlama({ build: 'never', logLevel: LlamaLogLevel.disabled, progressLogs: false });
  try {
    const model = await llama.loadModel({ modelPath });
    const context = await model.createContext({
      contextSize: { max: CONTEXT_TOKENS },
      sequences: settings.concurrency,
      // One core is left for serving.
      threads: Math.max(1, Math.min(llama.cpuMathCores, availableParallelism() - 1)),
    });
    const chatWrapper = resolveChatWrapper(model, {
      customWrapperSettings: { gemma4: { reasoning: false }, qwen: { thoughts: 'discourage' } },
    });
    const newChat = (): LlamaChat => new LlamaChat({ contextSequence: context.getSequence(), chatWrapper });
    return { llama, freeChats: Array.from({ length: settings.concurrency }, newChat) };
  } catch (error) {
    await llama.dispose();
    throw error;
  }
}

const toHistoryItem = ({ role, content }: Message): ChatHistoryItem =>
  role === 'assistant' ? { type: 'model', response: [content] } : { type: role, text: content };

async function generate(llama: Llama, chat: LlamaChat, request: ModelRequest): Promise<ModelReply> {
  const chatHistory: ChatHistoryItem[] = [...request.messages.map(toHistoryItem), { type: 'model', response: [] }];
  const { contextText } = chat.chatWrapper.generateContextState({ chatHistory });
  const inputTokens = contextText.tokenize(chat.model.tokenizer).length;
  // Past its context the library would silently drop the start of the prompt.
  const maxTokens = Math.min(request.maxTokens, chat.sequence.contextSize - inputTokens - 1);
  if (maxTokens <= 0) return { text: '', ending: 'cut-off', inputTokens: 0, outputTokens: 0 };
  const { response, metadata } = await chat.generateResponse(chatHistory, {
    grammar: await llama.createGrammarForJsonSchema(request.schema as unknown as GbnfJsonObjectSchema),
    maxTokens,
    temperature: TEMPERATURE,
    // JSON and easy prose both repeat themselves, and rightly.
    repeatPenalty: false,
  });
  const ending = metadata.stopReason === 'maxTokens' ? 'cut-off' : 'complete';
  return { text: response, ending, inputTokens, outputTokens: chat.model.tokenize(response).length };
}

/** llama.cpp in this process. The model is downloaded and loaded on the first request. */
export function embeddedBackend(settings: EmbeddedModel): Backend {
  let loading: Promise<Loaded> | undefined;
  const unavailable = (verb: string, error: unknown): ModelUnavailable =>
    new ModelUnavailable(
      `Cannot ${verb} the model ${settings.model}: ${messageOf(error).replace(/\.$/, '')}. ${ADVICE}`,
    );

  return {
    async ask(request) {
      loading ??= load(settings).catch((error: unknown) => {
        loading = undefined;
        throw unavailable('load', error);
      });
      const { llama, freeChats } = await loading;
      const chat = freeChats.pop();
      if (!chat) throw new Error(`More than ${settings.concurrency} requests reached the model at once.`);
      try {
        return await generate(llama, chat, request);
      } catch (error) {
        throw unavailable('run', error);
      } finally {
        freeChats.push(chat);
      }
    },
    async unload() {
      const unloading = loading?.catch(() => undefined);
      loading = undefined;
      await (await unloading)?.llama.dispose();
    },
  };
}
