import helmet from '@fastify/helmet';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../../shared/server/errors';

/** Serves the web build from `folder`, and answers for every address that is not a route. */
export async function serveWebApp(server: FastifyInstance, { folder }: { folder: string }): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: {
      // SQLite runs as WebAssembly. On loopback there is no HTTPS to upgrade to.
      directives: { scriptSrc: ["'self'", "'wasm-unsafe-eval'"], upgradeInsecureRequests: null },
    },
  });
  await server.register(files, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, file) => {
      const namedByContent = /[\\/]static[\\/][^\\/]+$/.test(file);
      reply.header('cache-control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  server.setNotFoundHandler((request, reply) => {
    const opensPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (opensPage && !request.url.includes('.')) return reply.sendFile('index.html');
    throw new HttpError(404, 'not_found', `There is no such ${request.method} route.`);
  });
}
