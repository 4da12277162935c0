import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { MAX_UPLOAD_BYTES } from '@tandem/core/api/endpoint';
import { WEB_APP_DIR } from '../paths';
import type { Services } from '../services';
import { createApi } from './api';
import { handleError } from './errors';
import { FEATURES } from './features';
import { ignoreBlankParameters, ignoreTypeOfEmptyBody } from './leniency';
import { replySerializer } from './replies';
import { accountOf } from './traffic';
import { uploadTooLarge } from './upload';
import { CONTENT_SECURITY_POLICY, serveWebApp } from './web-app';

const MAX_BODY_BYTES = 4 * 1024 * 1024;
const MAX_MULTIPART_BYTES = MAX_UPLOAD_BYTES + 1024 * 1024;
const MAX_CALLS_A_MINUTE = 6000;
/** Time to send a request: enough for the largest photo on a weak signal. */
const MAX_REQUEST_MS = 120_000;

async function serveApi(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, parts: 8 } });
  await app.register(rateLimit, {
    max: MAX_CALLS_A_MINUTE,
    keyGenerator: accountOf,
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    // The multipart parser would read such an upload to its end before refusing it.
    const length = Number(request.headers['content-length']);
    if (length > MAX_MULTIPART_BYTES) throw uploadTooLarge();
  });
  app.addHook('onRequest', ignoreTypeOfEmptyBody).addHook('preValidation', ignoreBlankParameters);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  const api = createApi(app, services);
  for (const addRoutes of FEATURES) addRoutes(api, services);
}

/** The whole server, not yet listening. Closing it leaves the database open. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: 'warn', stream: process.stderr },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_REQUEST_MS,
    // A download that nobody reads would keep one of its account's turns for good.
    connectionTimeout: MAX_REQUEST_MS,
    // Bringing stored data up to date may take longer than the 10 s that Fastify gives a start.
    pluginTimeout: 0,
    frameworkErrors: handleError,
    trustProxy: services.settings.TRUST_PROXY ?? false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(replySerializer);
  app.setErrorHandler(handleError);

  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tandem Logbook', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register((scope) => serveApi(scope, services), { prefix: '/api' });
  await serveWebApp(app, WEB_APP_DIR);
  return app;
}
