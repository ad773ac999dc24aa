import PQueue from 'p-queue';
import type { Ask, Backend } from './backend';

const UNLOAD_AFTER_IDLE_MS = 60_000;

export interface LanguageModel {
  name: string;
  concurrency: number;
  ask: Ask;
  /** For a learner who is waiting: goes ahead of every request that has not begun. */
  askFirst: Ask;
  unload(): Promise<void>;
}

export function createLanguageModel(name: string, backend: Backend, concurrency: number): LanguageModel {
  const queue = new PQueue({ concurrency });
  let idleTimer: NodeJS.Timeout | undefined;
  const unload = (): Promise<void> => {
    clearTimeout(idleTimer);
    return backend.unload();
  };
  queue.on('active', () => clearTimeout(idleTimer));
  queue.on('idle', () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => void unload(), UNLOAD_AFTER_IDLE_MS).unref();
  });
  const askAt =
    (priority: number): Ask =>
    (request) =>
      queue.add(() => backend.ask(request), { priority, throwOnTimeout: true });
  return { name, concurrency, ask: askAt(0), askFirst: askAt(1), unload };
}
