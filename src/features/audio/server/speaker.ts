import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { packagePath } from '../../../shared/server/packagePath';
import type { Narration, Script } from './narration';
import type { SpeechReply, SpeechRequest } from './speechProcess';

/** One voice, loaded in a process of its own. It takes one script at a time. */
export interface Speaker {
  modelPath: string;
  speak(script: Script): Promise<Narration>;
  stop(): Promise<void>;
}

const REPLY_TIMEOUT_MS = 10 * 60_000;

// Beside this file both in the source, as TypeScript, and in the built server.
const extension = path.extname(__filename);
const PROGRAM = path.join(__dirname, `speechProcess${extension}`);

/** A process, not a thread: the engine ends its whole process on a model that it cannot read. */
export async function startSpeaker(modelPath: string, signal: AbortSignal): Promise<Speaker> {
  const child = fork(PROGRAM, {
    cwd: packagePath(),
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const ended = once(child, 'exit').then(
    ([code, signalName]): SpeechReply => ({ error: `the speech engine stopped (${signalName ?? `status ${code}`})` }),
    (error: Error): SpeechReply => ({ error: error.message }),
  );
  const kill = (): void => void child.kill('SIGKILL');
  const stop = async (): Promise<void> => {
    signal.removeEventListener('abort', kill);
    kill();
    await ended;
  };
  signal.addEventListener('abort', kill);

  async function ask(request: SpeechRequest): Promise<Narration | undefined> {
    const timer = setTimeout(kill, REPLY_TIMEOUT_MS);
    const answered = new Promise<SpeechReply>((resolve) => child.once('message', resolve));
    // A failure to send means that the process has ended, which `ended` reports.
    child.send(request, () => undefined);
    const { error, narration } = await Promise.race([answered, ended]);
    clearTimeout(timer);
    if (error) throw new Error(error);
    return narration;
  }

  let scratchDir: string | undefined;
  try {
    scratchDir = await mkdtemp(path.join(tmpdir(), 'newsvocab-voice-'));
    await ask({ modelPath, scratchDir });
  } catch (error) {
    await stop();
    throw error;
  } finally {
    if (scratchDir) await rm(scratchDir, { recursive: true, force: true });
  }

  return {
    modelPath,
    stop,
    async speak(script) {
      const narration = await ask({ script });
      if (!narration) throw new Error('the speech engine gave no audio');
      return narration;
    },
  };
}
