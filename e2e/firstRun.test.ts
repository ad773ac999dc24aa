import { describeInBrowser, openDevice, signInOnScreen } from './support/device';
import { eventually } from './support/eventually';
import { startServer } from './support/server';

describeInBrowser('a first run', () => {
  let server, device;
  beforeAll(async () => ([server, device] = await Promise.all([startServer(), openDevice()])));
  afterAll(() => Promise.all([server.close(), device.close()]));

  test('leads from signing in, through a story and a saved word, to a review on the server', async () => {
    const { page } = device;
    const press = (role, name) => page.getByRole(role, { name }).click();
    await page.goto(server.url);
    await signInOnScreen(page, server, 'ana@example.org');
    await press('radio', /Español/);
    await press('button', 'Continue');
    await press('radio', /English/);
    await press('button', 'Continue');
    await press('radio', /Beginner/);
    await press('button', 'Start reading');

    await press('button', /Unos buzos salvan/);
    await press('radio', 'Intermediate');
    await page.getByRole('heading', { name: /Unos buzos rescatan/ }).waitFor();
    await page.getByText('Translate', { exact: true }).click();
    await page.getByText(/Heavy rain flooded/).waitFor();

    await page.getByText('lluvias', { exact: true }).click();
    const sheet = page.getByRole('dialog');
    await sheet.getByText(/^rain/).waitFor();
    await sheet.getByRole('button', { name: 'Save' }).click();
    await sheet.getByRole('button', { name: 'In deck' }).waitFor();
    await press('button', 'Back');

    await press('tab', 'Review');
    await page.getByText('Show answer').click();
    await press('button', /^Good/);
    await page.getByText('All caught up').waitFor();

    const learner = await server.signIn('ana@example.org');
    await eventually(async () =>
      expect(await server.recordsOf(learner)).toMatchObject({
        profile: { studyLang: 'es', nativeLang: 'en', defaultLevel: 'beginner' },
        cards: [{ lemma: 'lluvia', surface: 'lluvias', status: 'review', intervalDays: 1 }],
        reviewLogs: [{ rating: 'good' }],
      }),
    );
    expect(device.errors).toEqual([]);
  });
});
