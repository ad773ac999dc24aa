// Prints the configured model's answer to one small prompt. A script, because Jest cannot load node-llama-cpp.
import { z } from 'zod';
import { openModel } from '../../src/config/server/openModel';
import { parseSettings } from '../../src/config/server/settings';
import { createTerminal } from '../../src/config/server/terminal';
import { askPrompt } from '../../src/shared/server/languageModel/prompt';

const prompt = {
  name: 'colours',
  instructions: 'Name two colours of the thing. Answer with JSON: {"colours": ["...", "..."]}',
  data: { thing: 'apple' },
  answerSchema: z.object({ colours: z.array(z.enum(['red', 'green', 'blue'])).length(2) }),
  maxTokens: 100,
};

async function main(): Promise<void> {
  const model = await openModel(parseSettings(process.env), createTerminal(false), true);
  const first = await askPrompt(model.ask, prompt, null);
  await model.unload();
  const afterUnloading = await askPrompt(model.ask, prompt, {
    attempt: 1,
    reasons: ['No.'],
    rejectedAnswer: first.answer,
  });
  const withoutRoom = await askPrompt(model.ask, { ...prompt, maxTokens: 2 }, null);
  await model.unload();
  console.log(JSON.stringify({ first, afterUnloading, withoutRoom }));
}

void main();
