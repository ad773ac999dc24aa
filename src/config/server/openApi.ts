import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { apiErrorSchema } from '../../shared/model/apiError';
import { packageVersion } from '../../shared/server/packagePath';

/** Describes the routes registered after it, at `/openapi.json`. */
export async function describeRoutes(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'NewsVocab API', version: packageVersion() },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { schema = {}, route } = input;
      const response = { '4xx': apiErrorSchema, '5xx': apiErrorSchema, ...(schema.response as object) };
      const security = route.config?.public ? [] : [{ session: [] }];
      return jsonSchemaTransform({ ...input, schema: { ...schema, response, security } });
    },
  });
  server.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () => server.swagger());
}
