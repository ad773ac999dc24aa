import { setImmediate as tick } from 'node:timers/promises';
import { coalesce } from './coalesce';

test('calls made during a run share one later run, also when the first fails', async () => {
  const finishers = [];
  const run = coalesce(() => new Promise((resolve, reject) => finishers.push({ resolve, reject })));
  const first = run();
  await tick();
  const later = [run(), run()];
  await tick();
  expect(finishers).toHaveLength(1);
  finishers[0].reject(new Error('failed'));
  await expect(first).rejects.toThrow('failed');
  await tick();
  finishers[1].resolve();
  await Promise.all(later);
  expect(finishers).toHaveLength(2);
});
