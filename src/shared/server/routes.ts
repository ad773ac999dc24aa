import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Routes need a session unless they set this. */
    public?: boolean;
  }
  interface FastifyRequest {
    /** The signed-in learner; empty on public routes. */
    userId: string;
  }
}

/** A feature's routes, typed by their zod schemas. Throw `HttpError` to refuse a request. */
export type Routes = FastifyPluginAsyncZod;
