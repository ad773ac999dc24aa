import { AxiosError } from 'axios';
import { createHttpClient } from './httpClient';

function clientAnswering(reply, options) {
  const events = [];
  const client = createHttpClient({
    apiUrl: 'http://127.0.0.1',
    onReachable: (reachable) => events.push(reachable ? 'online' : 'offline'),
    onUnauthorised: ({ code }) => events.push(code),
    ...options,
  });
  client.defaults.adapter = async (config) => {
    if (!reply) throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
    const response = { headers: {}, config, ...reply };
    if (reply.status >= 400) throw new AxiosError('refused', undefined, config, undefined, response);
    return response;
  };
  return { client, events };
}

const refusal = (status, error) => ({ status, data: JSON.stringify({ error, message: 'No.' }) });

test.each([
  ['a time-out', undefined],
  ['a 5xx', refusal(500, 'server_error')],
  ["a proxy's error page", { status: 502, data: '<html>Bad gateway</html>' }],
  ["a captive portal's page", { status: 200, data: '<html>Log in to the Wi-Fi</html>' }],
])('%s counts as being offline', async (_, reply) => {
  const { client, events } = clientAnswering(reply);
  await expect(client.get('/articles')).rejects.toMatchObject({ offline: true });
  expect(events).toEqual(['offline']);
});

test('a failed look-up says nothing about the connection', async () => {
  const { client, events } = clientAnswering(refusal(503, 'definition_unavailable'));
  await expect(client.get('/lookup', { maySlowlyFail: true })).rejects.toMatchObject({
    code: 'definition_unavailable',
  });
  expect(events).toEqual([]);
});

test('a 401 ends the session with its reason', async () => {
  const { client, events } = clientAnswering(refusal(401, 'account_deleted'));
  await expect(client.get('/profile')).rejects.toMatchObject({ offline: false, status: 401 });
  expect(events).toEqual(['online', 'account_deleted']);
});

test('a reply meant for a session that has ended is dropped', async () => {
  const session = new AbortController();
  const { client, events } = clientAnswering({ status: 200, data: '{}' }, { signal: session.signal });
  const request = client.get('/profile');
  session.abort();
  await expect(request).rejects.toThrow();
  expect(events).toEqual([]);
});
