import { z } from 'zod';
import type { Ask, Message } from './backend';

export interface Prompt<Answer> {
  name: string;
  instructions: string;
  /** Goes in a message of its own, as JSON, so that no text in it can pass for an instruction. */
  data: object;
  answerSchema: z.ZodType<Answer>;
  /** What generation is held to, where that is narrower than what we can read and give feedback on. */
  generationSchema?: z.ZodType<Answer>;
  maxTokens: number;
}

/** Why the attempt before this one was turned down. */
export interface Feedback {
  /** Counts from 1, and on through later tries, so that no two requests are the same. */
  attempt: number;
  reasons: readonly string[];
  rejectedAnswer?: object | undefined;
}

export interface Rejection {
  kind: string;
  reason: string;
}

export type Answered<Answer> = { answer: Answer; rejection?: never } | { answer?: never; rejection: Rejection };

const MAX_REASONS = 30;

const REJECTIONS = {
  'cut-off': { kind: 'cut-off', reason: "The model's answer was too long and was cut off." },
  refused: { kind: 'refused', reason: 'The model refused the request.' },
  shape: { kind: 'shape', reason: "The model's answer was not JSON of the requested shape." },
} satisfies Record<string, Rejection>;

function feedbackMessages({ attempt, reasons, rejectedAnswer }: Feedback, task: string): Message[] {
  const list = reasons.slice(0, MAX_REASONS).map((reason) => `- ${reason}`);
  const demand = 'Mend that, keep to every rule, and answer again in full, with the JSON object only.';
  const content = [`Attempt ${attempt} was rejected:`, ...list, demand].join('\n');
  // Chat templates want the roles to alternate.
  if (!rejectedAnswer) return [{ role: 'user', content: `${task}\n\n${content}` }];
  return [
    { role: 'user', content: task },
    { role: 'assistant', content: JSON.stringify(rejectedAnswer) },
    { role: 'user', content },
  ];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One attempt: an answer of the right shape, or why there is none. */
export async function askPrompt<Answer>(
  ask: Ask,
  prompt: Prompt<Answer>,
  feedback: Feedback | null,
): Promise<Answered<Answer>> {
  const { name, instructions, answerSchema, generationSchema = answerSchema, maxTokens } = prompt;
  const { $schema, ...schema } = z.toJSONSchema(generationSchema);
  const task = JSON.stringify(prompt.data);
  const turns: Message[] = feedback ? feedbackMessages(feedback, task) : [{ role: 'user', content: task }];
  const messages: Message[] = [{ role: 'system', content: instructions }, ...turns];
  const { text, ending } = await ask({ name, messages, schema, maxTokens });
  if (ending !== 'complete') return { rejection: REJECTIONS[ending] };
  const parsed = answerSchema.safeParse(parseJson(text));
  return parsed.success ? { answer: parsed.data } : { rejection: REJECTIONS.shape };
}

/** A string of an answer, read as one tidy line. */
export const lineSchema = z.string().overwrite((text) =>
  text
    .replace(/\p{Cs}/gu, '')
    .replace(/[ \p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC'),
);
