import { describeOnEachEngine } from '../../../../test/server/engines';
import { startMailbox } from '../../../../test/server/mailbox';
import { createTestServer } from '../../../../test/server/testServer';

const email = 'ana@example.org';

describeOnEachEngine('sign-in', (engine) => {
  let api, mailbox, minutesPassed;
  const send = (body = { email }, options) => api.request('POST', '/auth/code', { body, ...options });
  const verify = (code, address = email) => api.request('POST', '/auth/verify', { body: { email: address, code } });
  const wrongCode = () => (mailbox.codeFor(email) === '00000000' ? '11111111' : '00000000');
  const statuses = async (count, request) =>
    (await Promise.all(Array.from({ length: count }, request))).map(({ status }) => status).sort();

  beforeEach(async () => {
    minutesPassed = 0;
    const realNow = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => realNow() + minutesPassed * 60_000);
    mailbox = await startMailbox();
    api = await createTestServer(engine, { env: { SMTP_URL: mailbox.url, TRUST_PROXY: 'true' } });
  });
  afterEach(async () => {
    jest.restoreAllMocks();
    await Promise.all([api.close(), mailbox.close()]);
  });

  test('a mailed code opens a session, whatever the case and spaces of the address', async () => {
    expect((await send({ email: '  Ana@Example.ORG ' })).body).toEqual({ sent: true });
    const { body } = await verify(mailbox.codeFor(email).replace(/^..../, '$& '), 'ANA@example.org');
    expect(body.user.email).toBe(email);
    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
    const profile = await api.request('GET', '/profile', { token: body.token });
    expect(profile.body).toMatchObject({ userId: body.user.id, studyLang: null, dailyNewLimit: 20 });
  });

  test('a known address gets the same answer, and the same account', async () => {
    const { user } = await api.signIn(email);
    expect((await send({ email, lang: 'ja' })).body).toEqual((await send({ email: 'new@example.org' })).body);
    expect((await verify(mailbox.codeFor(email))).body.user).toEqual(user);
  });

  test('neither code nor token is stored as it is', async () => {
    await send();
    const code = mailbox.codeFor(email);
    expect(JSON.stringify(await api.db.selectFrom('signInCodes').selectAll().execute())).not.toContain(code);
    const { token } = (await verify(code)).body;
    expect(JSON.stringify(await api.db.selectFrom('sessions').selectAll().execute())).not.toContain(token);
  });

  test('a code works once, also when sent several times at once', async () => {
    await send();
    expect(await statuses(3, () => verify(mailbox.codeFor(email)))).toEqual([200, 401, 401]);
  });

  test('a code ends after ten minutes', async () => {
    await send();
    minutesPassed = 10;
    expect((await verify(mailbox.codeFor(email))).body).toEqual({ error: 'code_incorrect', message: 'Code incorrect' });
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code answers %i', async (tries, status) => {
    await send();
    await statuses(tries, () => verify(wrongCode()));
    expect((await verify(mailbox.codeFor(email))).status).toBe(status);
  });

  test('ten failures close the address for an hour', async () => {
    await send();
    expect(await statuses(12, () => verify(wrongCode()))).toEqual([...Array(10).fill(401), 429, 429]);
    minutesPassed = 2;
    await send();
    expect((await verify(mailbox.codeFor(email))).status).toBe(429);
    minutesPassed = 61;
    await send();
    expect((await verify(mailbox.codeFor(email))).status).toBe(200);
  });

  test('an address gets one code a minute', async () => {
    await send();
    const refused = await send();
    expect([refused.status, mailbox.messages.length]).toEqual([429, 1]);
    expect(Number(refused.headers['retry-after'])).toBeLessThanOrEqual(60);
    minutesPassed = 1;
    expect((await send()).status).toBe(200);
  });

  test('a network is limited by the address that the proxy saw, not the one that the client claims', async () => {
    const from = (forwarded, n) =>
      api.request('POST', '/auth/verify', {
        body: { email: `n${n}@example.org`, code: '1' },
        headers: { 'x-forwarded-for': forwarded },
      });
    const flood = await statuses(121, (_, n) => from(`198.51.100.${n}, 2001:db8::${n}`, n));
    expect(flood.slice(-2)).toEqual([401, 429]);
    expect((await from('203.0.113.9', 0)).status).toBe(401);
  });

  test('when mail cannot be sent the learner is told, and may try again at once', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation();
    mailbox.refusing = true;
    expect(await send()).toMatchObject({ status: 503, body: { error: 'mail_failed' } });
    expect(log).toHaveBeenCalledWith(expect.stringContaining('Mailbox unavailable'));
    mailbox.refusing = false;
    expect((await send()).status).toBe(200);
  });

  test.each(['ana', 'ana@example', 'a@example.org, b@example.org', 'a@example.org\r\nBcc: b@example.org', 7])(
    'the address %j is refused by name',
    async (address) => {
      const { status, body } = await send({ email: address });
      expect([status, mailbox.messages]).toEqual([400, []]);
      expect(body.message).toMatch(/^email: /);
    },
  );
});
