import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Route = (response: ServerResponse, url: URL) => void;

export interface LoopbackSite {
  origin: string;
  /** By path. Any other path answers 404. */
  routes: Record<string, Route>;
  /** The path and query of each request so far. */
  requests: string[];
  close(): Promise<void>;
}

export const serve =
  (body: string | Buffer, contentType = 'text/html; charset=utf-8', status = 200): Route =>
  (response) =>
    response.writeHead(status, { 'content-type': contentType }).end(body);

export const redirectTo =
  (location: string): Route =>
  (response) =>
    response.writeHead(302, { location }).end();

export async function startSite(routes: Record<string, Route> = {}): Promise<LoopbackSite> {
  const requests: string[] = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', 'http://localhost');
    requests.push(url.pathname + url.search);
    (routes[url.pathname] ?? serve('Not found', 'text/plain', 404))(response, url);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    routes,
    requests,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
