import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Message } from '../../src/shared/server/languageModel/backend';
import { answerTo, type Task } from './answers';
import { FERRY_STORY, LIBRARY_STORY, STORY_LANGUAGES, type ParallelStory } from './stories';

export interface Call {
  /** `rewrite`, `render` or `glossary`. */
  name: string;
  task: Task;
  /** What the pipeline said of the attempt before, or '' on a first attempt. */
  feedback: string;
  body: { messages: Message[]; response_format: { json_schema: { name: string } } };
  headers: IncomingMessage['headers'];
  /** What the model said, once it has been sent. */
  content?: string;
}

/** In place of the right answer: another answer, raw content, or an HTTP reply. */
export interface Mishap {
  answer?: object;
  content?: string;
  finishReason?: string;
  status?: number;
  headers?: Record<string, string>;
  body?: unknown;
}

export interface StandInModel {
  /** Settings that point the product here. The voice hub is pointed here too, where it finds no voice. */
  env: Record<'LLM_BASE_URL' | 'LLM_MODEL' | 'HF_ENDPOINT' | 'LANGUAGES' | 'FEEDS', string>;
  calls: Call[];
  mostAtOnce: number;
  delayMs: number;
  /** Sees each call with its right answer. It may hold the call up, or give a mishap. */
  intercept: (call: Call, answer: object) => Mishap | undefined | Promise<Mishap | undefined>;
  close(): Promise<void>;
}

const roughTokens = (text: string): number => Math.ceil(Buffer.byteLength(text) / 4);

function readCall(body: Call['body'], headers: Call['headers']): Call {
  const [task = '{}', ...rest] = (body.messages[1]?.content ?? '{}').split('\n');
  const feedback = body.messages[3]?.content ?? rest.join('\n').trim();
  return { name: body.response_format.json_schema.name, task: JSON.parse(task) as Task, feedback, body, headers };
}

/** An OpenAI-compatible server on loopback that knows the given stories, and whose answers pass the real checks. */
export async function startStandInModel({
  stories = [LIBRARY_STORY, FERRY_STORY],
  delayMs = 0,
}: { stories?: ParallelStory[]; delayMs?: number } = {}): Promise<StandInModel> {
  const lines = stories.flat();
  let atOnce = 0;

  async function reply(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const call = readCall((await json(request)) as Call['body'], request.headers);
    model.calls.push(call);
    model.mostAtOnce = Math.max(model.mostAtOnce, ++atOnce);
    const answer = answerTo(call.name, call.task, lines);
    const [mishap = {}] = await Promise.all([model.intercept(call, answer), sleep(model.delayMs)]);
    atOnce--;
    const content = mishap.content ?? JSON.stringify(mishap.answer ?? answer);
    const completion = {
      choices: [{ message: { role: 'assistant', content }, finish_reason: mishap.finishReason ?? 'stop' }],
      usage: {
        prompt_tokens: roughTokens(JSON.stringify(call.body.messages)),
        completion_tokens: roughTokens(content),
      },
    };
    if (!mishap.status && !response.destroyed) call.content = content;
    response.writeHead(mishap.status ?? 200, { 'content-type': 'application/json', ...mishap.headers });
    response.end(JSON.stringify(mishap.body ?? completion));
  }

  const server = createServer((request, response) => {
    if (request.url === '/v1/chat/completions') reply(request, response).catch(() => response.destroy());
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const model: StandInModel = {
    env: {
      LLM_BASE_URL: `${origin}/v1`,
      LLM_MODEL: 'stand-in',
      HF_ENDPOINT: origin,
      LANGUAGES: STORY_LANGUAGES.join(','),
      FEEDS: '',
    },
    calls: [],
    mostAtOnce: 0,
    delayMs,
    intercept: () => undefined,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return model;
}
