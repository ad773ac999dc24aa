import { OperatorError } from '../errors';

export interface Message {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelRequest {
  /** Names the schema. */
  name: string;
  messages: Message[];
  /** JSON Schema that the reply is held to. */
  schema: Record<string, unknown>;
  maxTokens: number;
}

export interface ModelReply {
  text: string;
  ending: 'complete' | 'cut-off' | 'refused';
  inputTokens: number;
  outputTokens: number;
}

export type Ask = (request: ModelRequest) => Promise<ModelReply>;

export interface Backend {
  ask: Ask;
  /** Frees what it holds. A later request takes it up again. */
  unload(): Promise<void>;
}

/** The model cannot be had, whatever it is asked. The message says why and what to set. */
export class ModelUnavailable extends OperatorError {}

/** The server failed on this request, and may well answer the next. */
export class RequestFailed extends ModelUnavailable {}

/** Low enough to keep to the facts, high enough that a second attempt differs from the first. */
export const TEMPERATURE = 0.4;
