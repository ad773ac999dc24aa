// Takes the README's pictures from the built product and its sample edition: `npm run screenshots`.
import { openDevice, openSignedIn } from '../e2e/support/device';
import { startServer } from '../e2e/support/server';

const server = await startServer();

async function asLearner(settings, use) {
  const device = await openDevice({ deviceScaleFactor: 1.5, hasTouch: true, isMobile: true, reducedMotion: 'reduce' });
  const { page } = device;
  await openSignedIn(page, server, await server.signIn(`${settings.studyLang}@example.org`, settings));
  await use({
    press: (name, role = 'button') => page.getByRole(role, { name }).click(),
    tap: (word) => page.locator('[data-word]', { hasText: word }).last().click(),
    async picture(name) {
      await page.waitForTimeout(1000);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
    },
  });
  await device.close();
}

await asLearner(
  { studyLang: 'es', nativeLang: 'en', defaultLevel: 'intermediate' },
  async ({ press, tap, picture }) => {
    await picture('today');
    await press(/buzos/);
    await press('Translate');
    for (const word of ['entrenador', 'lluvias']) {
      await tap(word);
      await press('Save');
      await press('Close');
    }
    await tap('inundaron');
    await picture('reader');
    await press('Back');
    await press('Review', 'tab');
    await press('Show answer');
    await picture('review');
  },
);

await asLearner({ studyLang: 'ja', nativeLang: 'en', theme: 'dark' }, async ({ press, tap, picture }) => {
  await press(/洞窟/);
  await tap('雨');
  await picture('japanese');
});

await server.close();
