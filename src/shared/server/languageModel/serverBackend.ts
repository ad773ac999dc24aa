import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI, { APIConnectionError, APIError, APIUserAbortError, type ClientOptions } from 'openai';
import { Agent, fetch } from 'undici';
import { z } from 'zod';
import { DAY_MS, MINUTE_MS } from '../../model/time';
import { messageOf } from '../errors';
import {
  ModelUnavailable,
  RequestFailed,
  TEMPERATURE,
  type Backend,
  type ModelReply,
  type ModelRequest,
} from './backend';

const SILENCE_MINUTES = 10;
const TRIES_WHEN_FAILING = 4;
const TRIES_WHEN_RATE_LIMITED = 8;
const FIRST_BACKOFF_MS = 500;
const LONGEST_WAIT_MS = 2 * MINUTE_MS;
const MAX_MESSAGE_CHARS = 200;
const BAD_REQUEST_STATUSES = [400, 413, 422];

/** Servers disagree on these. All are sent, and one that a server refuses is left out from then on. */
const OPTIONAL_PARAMETER = /max_tokens|max_completion_tokens|reasoning_effort|temperature/;
/** A refusal of this one prompt, which says nothing about the next. */
const PROMPT_REFUSED = /context[ _](length|size|window)|too long|content[ _](filter|policy)|invalid_prompt/i;

export interface ModelServer {
  baseUrl: string;
  apiKey: string | undefined;
  model: string;
}

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
  usage: z.object({ prompt_tokens: z.number(), completion_tokens: z.number() }).catch({
    prompt_tokens: 0,
    completion_tokens: 0,
  }),
});

/** Gateways that have begun a 200 report the provider's failure in its body. */
const lateErrorSchema = z.object({
  error: z.object({ message: z.string(), code: z.int().min(400).max(599).catch(502) }),
});

function toReply(completion: unknown): ModelReply {
  const late = lateErrorSchema.safeParse(completion).data;
  if (late) throw APIError.generate(late.error.code, late, undefined, new Headers());
  const parsed = completionSchema.safeParse(completion);
  if (!parsed.success) throw new SyntaxError('Not a chat completion');
  const [{ message, finish_reason: reason }] = parsed.data.choices;
  const { prompt_tokens: inputTokens, completion_tokens: outputTokens } = parsed.data.usage;
  const refused = message.refusal || reason === 'content_filter';
  const ending = refused ? 'refused' : reason === 'length' ? 'cut-off' : 'complete';
  return { text: message.content ?? '', ending, inputTokens, outputTokens };
}

/** How long to wait before the next try, or null if there should be none. */
function waitAfter(error: unknown, tries: number): number | null {
  if (!(error instanceof APIError) || error instanceof APIUserAbortError) return null;
  const { status, code, type, headers } = error as APIError;
  const isRateLimit = status === 429 && code !== 'insufficient_quota' && type !== 'insufficient_quota';
  const isPassing = status === undefined || status === 408 || status >= 500;
  if (tries >= (isRateLimit ? TRIES_WHEN_RATE_LIMITED : isPassing ? TRIES_WHEN_FAILING : 0)) return null;
  const retryAfter = headers?.get('retry-after') ?? '';
  const askedMs = Number(retryAfter) * 1000 || Date.parse(retryAfter) - Date.now();
  const waitMs = askedMs > 0 ? askedMs : FIRST_BACKOFF_MS * 2 ** (tries - 1);
  return waitMs <= LONGEST_WAIT_MS ? waitMs : null;
}

const rootCause = (error: unknown): unknown => (error instanceof Error && error.cause ? rootCause(error.cause) : error);

function explain(error: unknown, { baseUrl, apiKey }: ModelServer): ModelUnavailable {
  const server = `The model server at ${new URL(baseUrl).origin}`;
  const message = messageOf(rootCause(error)).replace(/[\s\p{Cc}]+/gu, ' ');
  const said = (apiKey ? message.replaceAll(apiKey, '[key]') : message).slice(0, MAX_MESSAGE_CHARS);
  const line = (): string => {
    if (error instanceof APIUserAbortError) {
      return `answered nothing for ${SILENCE_MINUTES} minutes. Check that it is running, or set a faster LLM_MODEL.`;
    }
    if (error instanceof APIConnectionError) return `cannot be reached (${said}). Check LLM_BASE_URL.`;
    if (!(error instanceof APIError)) return 'did not answer with a chat completion. Check LLM_BASE_URL.';
    if (error.status === 401 || error.status === 403) return `answered "${said}". Check LLM_API_KEY.`;
    if (error.status === 429) return `answered "${said}". Check the account's quota, or lower LLM_CONCURRENCY.`;
    return `answered "${said}". Check LLM_BASE_URL and LLM_MODEL.`;
  };
  // Content filters and engines that trip over one text word it in too many ways to be told from the message.
  const mayBeThePrompt = error instanceof APIError && [...BAD_REQUEST_STATUSES, 500].includes(error.status);
  return new (mayBeThePrompt ? RequestFailed : ModelUnavailable)(`${server} ${line()}`);
}

/** Any server that speaks OpenAI's chat completions with JSON schemas. */
export function serverBackend(settings: ModelServer): Backend {
  const client = new OpenAI({
    baseURL: settings.baseUrl,
    // All given, so that OPENAI_* variables meant for another program are never sent to this server.
    apiKey: settings.apiKey ?? 'none',
    organization: null,
    project: null,
    // The client's own retries would wait out a spent quota, and each request would wait alone.
    maxRetries: 0,
    timeout: DAY_MS,
    // Node's fetch gives up on a reply after five minutes, which a model on a CPU can need.
    fetch: fetch as unknown as ClientOptions['fetch'],
    fetchOptions: { dispatcher: new Agent({ headersTimeout: 0 }) } as ClientOptions['fetchOptions'],
  });
  const refusedParameters = new Set<string>();
  const silenceTimers = new Set<NodeJS.Timeout>();
  let pausedUntilMs = 0;
  let answered = 0;

  function optionalParameters({ maxTokens }: ModelRequest): Record<string, unknown> {
    const all = {
      max_tokens: maxTokens,
      max_completion_tokens: maxTokens,
      reasoning_effort: 'none',
      temperature: TEMPERATURE,
    };
    return Object.fromEntries(Object.entries(all).filter(([name]) => !refusedParameters.has(name)));
  }

  /** A server that takes one request at a time keeps the others waiting, so only silence towards all of them counts. */
  async function untilSilent<Result>(call: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    const silence = new AbortController();
    const timer = setTimeout(() => silence.abort(), SILENCE_MINUTES * MINUTE_MS);
    silenceTimers.add(timer);
    try {
      const result = await call(silence.signal);
      for (const waiting of silenceTimers) waiting.refresh();
      return result;
    } finally {
      clearTimeout(timer);
      silenceTimers.delete(timer);
    }
  }

  async function send(request: ModelRequest): Promise<ModelReply> {
    const { name, messages, schema } = request;
    const optional = optionalParameters(request);
    try {
      const response_format = { type: 'json_schema', json_schema: { name, strict: true, schema } } as const;
      const body = { model: settings.model, messages, response_format, ...optional };
      return toReply(await untilSilent((signal) => client.chat.completions.create(body, { signal })));
    } catch (error) {
      // The client wraps only the connection failures that come before the headers.
      if (error instanceof TypeError && error.cause) throw new APIConnectionError({ cause: error });
      if (!(error instanceof APIError) || !BAD_REQUEST_STATUSES.includes(error.status)) throw error;
      const complaint = `${error.param} ${error.code} ${error.message}`;
      if (PROMPT_REFUSED.test(complaint)) return { text: '', ending: 'refused', inputTokens: 0, outputTokens: 0 };
      const [parameter] = OPTIONAL_PARAMETER.exec(complaint) ?? [];
      if (!parameter || !(parameter in optional)) throw error;
      refusedParameters.add(parameter);
      return send(request);
    }
  }

  async function ask(request: ModelRequest): Promise<ModelReply> {
    let answeredBefore = answered;
    for (let tries = 1; ; tries++) {
      while (Date.now() < pausedUntilMs) await sleep(pausedUntilMs - Date.now());
      try {
        const reply = await send(request);
        answered++;
        return reply;
      } catch (error) {
        // While other requests get through, a rate limit is only a queue.
        if (error instanceof APIError && error.status === 429 && answered > answeredBefore) tries = 1;
        answeredBefore = answered;
        const waitMs = waitAfter(error, tries);
        if (waitMs === null) throw explain(error, settings);
        // Every request waits, not only the one that was told to.
        pausedUntilMs = Math.max(pausedUntilMs, Date.now() + waitMs);
      }
    }
  }

  return { ask, unload: async () => undefined };
}
