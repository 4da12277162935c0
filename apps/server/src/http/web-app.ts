import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '@tandem/core/api/errors';
import { WEB_APP_DIR } from '../paths';

/** The token lives in local storage, so no script but our own may run. */
export const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Serves the browser build, whose router takes every address that is not a file or the API. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: WEB_APP_DIR, suppressWarning: true });
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url);
    if (!isScreen) throw new ApiError('notFound');
    return reply.sendFile('index.html');
  });
}
