import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '@tandem/core/api/errors';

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

const NOT_A_SCREEN = /^\/(api|_expo|assets)([/?]|$)/;
const NOT_BUILT = 'The API is at /api. To build and serve the app as well, run `npm start`.\n';

/** Files in these folders carry a hash of their content in their names. */
const NEVER_CHANGES = /^(_expo|assets)\b/;

/** Serves the browser build, whose router takes every address that is not a file or the API. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  const isBuilt = existsSync(join(root, 'index.html'));
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      setHeaders(reply, file) {
        const isFinal = NEVER_CHANGES.test(relative(root, file));
        reply.header('cache-control', isFinal ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler(({ method, url }, reply) => {
    if (!['GET', 'HEAD'].includes(method) || NOT_A_SCREEN.test(url)) throw new ApiError('notFound');
    return isBuilt ? reply.sendFile('index.html') : reply.code(404).send(NOT_BUILT);
  });
}
