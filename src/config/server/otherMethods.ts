import type { FastifyInstance } from 'fastify';
import { HttpError } from '../../shared/server/errors';

/** Gives a function to call after the routes. Each of their addresses then answers 405 to the methods that it lacks. */
export function watchMethods(server: FastifyInstance): () => void {
  const methodsAt = new Map<string, string[]>();
  server.addHook(
    'onRoute',
    ({ url, method }) => void methodsAt.set(url, [...(methodsAt.get(url) ?? []), method].flat()),
  );
  return () => {
    for (const [url, methods] of [...methodsAt]) {
      const allow = methods.toSorted().join(', ');
      server.route({
        url,
        method: server.supportedMethods.filter((method) => !methods.includes(method)),
        config: { public: true },
        schema: { hide: true },
        // Before the body is read, whose faults would hide the real one.
        async onRequest(_request, reply) {
          reply.header('allow', allow);
          throw new HttpError(405, 'method_not_allowed', `This route takes ${allow}.`);
        },
        handler: () => undefined,
      });
    }
  };
}
