// The program that `startSpeaker` runs: it loads one voice, then records each script that it is sent.
import { constants, getPriority, setPriority } from 'node:os';
import { messageOf } from '../../../shared/server/errors';
import type { Narration, Script } from './narration';
import { loadVoice, type Voice } from './speech/piperVoice';
import { record } from './speech/record';

export type SpeechRequest = { modelPath: string; scratchDir: string } | { script: Script };

export interface SpeechReply {
  narration?: Narration;
  error?: string;
}

let voice: Voice | undefined;

async function answer(request: SpeechRequest): Promise<SpeechReply> {
  if ('modelPath' in request) {
    voice = await loadVoice(request.modelPath, request.scratchDir);
    return {};
  }
  return voice ? { narration: await record(request.script, voice) } : { error: 'no voice is loaded' };
}

// Learners' requests get the processor first.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
// Without its parent nobody wants the recording.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
process.on('message', (request: SpeechRequest) => {
  void answer(request)
    .catch((error: unknown) => ({ error: messageOf(error) }))
    .then((reply) => process.send?.(reply));
});
