import { describeOnEachEngine } from '../../../../test/server/engines';
import { createTestServer } from '../../../../test/server/testServer';
import { learnerLanguagePairs } from './profiles';

const spanish = { studyLang: 'es', nativeLang: 'en' };

describeOnEachEngine('account', (engine) => {
  let api, onLanguagesChosen;
  const change = (token, body) => api.request('PUT', '/profile', { token, body });
  const profile = (token) => api.request('GET', '/profile', { token });

  beforeEach(async () => {
    onLanguagesChosen = jest.fn();
    api = await createTestServer(engine, { onLanguagesChosen });
  });
  afterEach(() => api.close());

  test('changes made at the same time are merged, and touch only their owner', async () => {
    const ana = await api.signIn('ana@example.org', spanish);
    const bo = await api.signIn('bo@example.org');
    await Promise.all([
      change(ana.token, { theme: 'dark', userId: bo.user.id }),
      change(ana.token, { textSize: 5, showReadings: false }),
    ]);
    expect((await profile(ana.token)).body).toMatchObject({
      ...spanish,
      theme: 'dark',
      textSize: 5,
      showReadings: false,
    });
    expect((await profile(bo.token)).body).toMatchObject({ theme: 'system', studyLang: null });
    expect(onLanguagesChosen).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ nativeLang: 'es', theme: 'dark' }, /must differ/, 409],
    [{ studyLang: 'fr', nativeLang: 'fr' }, /must differ/, 400],
    [{ textSize: 6 }, /^textSize/, 400],
    [{ studyLang: 'it' }, /^studyLang/, 400],
    [{ timezone: 'Europe/\u0000' }, /^timezone/, 400],
  ])('%j is refused whole', async (body, message, status) => {
    const { token } = await api.signIn('ana@example.org', spanish);
    const before = await profile(token);
    expect(await change(token, body)).toMatchObject({ status, body: { message: expect.stringMatching(message) } });
    expect((await profile(token)).body).toEqual(before.body);
  });

  test('the pairs in use come most used first', async () => {
    await api.signIn('a@example.org', { studyLang: 'de', nativeLang: 'fr' });
    await api.signIn('b@example.org', spanish);
    await api.signIn('c@example.org', spanish);
    await api.signIn('d@example.org');
    expect(await learnerLanguagePairs(api.db)).toEqual([spanish, { studyLang: 'de', nativeLang: 'fr' }]);
  });

  test('signing out ends that session only', async () => {
    const [phone, tablet] = [await api.signIn('ana@example.org'), await api.signIn('ana@example.org')];
    expect((await api.request('POST', '/auth/sign-out', { token: phone.token })).status).toBe(204);
    expect((await profile(phone.token)).body.error).toBe('signed_out');
    expect((await profile(tablet.token)).status).toBe(200);
  });

  test('deleting an account leaves no row of it, and tells its other devices', async () => {
    const [phone, tablet] = [await api.signIn('ana@example.org', spanish), await api.signIn('ana@example.org')];
    const other = await api.signIn('bo@example.org');
    const card = { id: phone.user.id, lang: 'es', lemma: 'puente', surface: 'puente', definition: 'bridge' };
    const stamped = { example: '', contextSentence: 'Un puente.', note: '', deleted: false };
    const now = new Date().toISOString();
    const synced = await api.request('POST', '/sync', {
      token: phone.token,
      body: { cards: [{ ...card, ...stamped, createdAt: now, updatedAt: now }], reviewLogs: [], readEvents: [] },
    });
    expect(synced.body.rejected).toEqual([]);

    expect((await api.request('DELETE', '/account', { token: phone.token })).status).toBe(204);

    expect(await profile(tablet.token)).toMatchObject({ status: 401, body: { error: 'account_deleted' } });
    expect((await profile(other.token)).status).toBe(200);
    for (const { name } of await api.db.introspection.getTables()) {
      const rows = JSON.stringify(await api.db.selectFrom(name).selectAll().execute());
      expect(rows).not.toMatch(new RegExp(`${phone.user.id}|ana@|puente`));
    }
  });
});
