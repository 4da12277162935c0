import type { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { QUEUED_AT_HEADER, type Endpoint, type RequestPart } from '@tandem/core/api/endpoint';
import { ApiError, errorReply } from '@tandem/core/api/errors';
import { instant } from '@tandem/core/dates';
import { mayMakeEntry } from '@tandem/core/plan';
import type { Db } from '../adapters/database/connection';
import { identifyCaller, readToken, type Caller, type TokenClaims } from '../modules/sign-in';
import type { Services } from '../services';
import { uploadedPhoto } from './upload';

declare module 'fastify' {
  interface FastifyRequest {
    claims?: TokenClaims;
  }
}

interface Download {
  body: Buffer | Readable;
  /** Plain ASCII. Makes a browser save the file. */
  fileName?: string;
}

type Input<E extends Endpoint> = { [Part in RequestPart & keyof E]: z.output<E[Part]> } & {
  now: Date;
} & (E extends { upload: 'image' } ? { image: Buffer } : unknown);

type Answer<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.input<E['reply']>
  : E extends { download: string }
    ? Download
    : unknown;

/** Who is calling, when, and their transaction. */
export interface Call {
  db: Db;
  caller: Caller;
  now: Date;
}

export type Transact = <Result>(work: (call: Call) => Promise<Result>) => Promise<Result>;

type Handler<E extends Endpoint, Extra> = (input: Input<E> & Extra) => Promise<Answer<E>>;

export type Api = ReturnType<typeof createApi>;

function assertPlanAllows({ access }: Endpoint, request: FastifyRequest, { caller, now }: Call) {
  if (access !== 'entry' && access !== 'queuedEntry') return;
  const queuedAt =
    access === 'queuedEntry' && instant.safeParse(request.headers[QUEUED_AT_HEADER]).data;
  if (!mayMakeEntry(caller.profile, now, queuedAt ? new Date(queuedAt) : now)) {
    throw new ApiError('planRequired');
  }
}

function schemaOf({ summary, access, params, query, body, upload, reply, download }: Endpoint) {
  const success = reply ? { 200: reply } : download ? {} : { 204: z.null() };
  return {
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    ...(download && { produces: [download] }),
    response: { ...success, '4xx': errorReply, '5xx': errorReply },
  };
}

function send({ reply, download }: Endpoint, response: FastifyReply, answer: unknown) {
  if (reply) return response.send(answer);
  if (!download) return response.code(204).send();
  const { body, fileName } = answer as Download;
  if (fileName) response.header('content-disposition', `attachment; filename="${fileName}"`);
  return response.type(download).send(body);
}

/** Turns core's endpoints into routes. Sign-in and the plan are enforced here for all of them. */
export function createApi(app: FastifyInstance, services: Services) {
  function route<E extends Endpoint>(
    endpoint: E,
    handle: (input: Input<E>, transact: Transact, request: FastifyRequest) => Promise<Answer<E>>,
  ): void {
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      async onRequest(request) {
        if (endpoint.access === 'public') return;
        request.claims = await readToken(services, request.headers.authorization);
      },
      async handler(request, response) {
        const { params, query, body } = request;
        const image = endpoint.upload && (await uploadedPhoto(request, endpoint.upload));
        const now = services.now();
        const transact: Transact = (work) =>
          services.database.transaction(async (db) => {
            const call = { db, caller: await identifyCaller(db, request.claims), now };
            assertPlanAllows(endpoint, request, call);
            return work(call);
          });
        const input = { params, query, body, image, now } as unknown as Input<E>;
        return send(endpoint, response, await handle(input, transact, request));
      },
    });
  }

  return {
    /** The usual route: one transaction under the caller's rights. */
    serve<E extends Endpoint>(endpoint: E, handler: Handler<E, Call>) {
      route(endpoint, (input, transact) => transact((call) => handler({ ...input, ...call })));
    },

    /** For a route that waits on something else, and must not hold a transaction meanwhile. */
    serveSlow<E extends Endpoint>(
      endpoint: E,
      handler: Handler<E, { caller: Caller; transact: Transact }>,
    ) {
      route(endpoint, async (input, transact) => {
        const caller = await transact(async (call) => call.caller);
        return handler({ ...input, caller, transact });
      });
    },

    servePublic<E extends Endpoint & { access: 'public' }>(
      endpoint: E,
      handler: Handler<E, { ip: string }>,
    ) {
      route(endpoint, (input, _transact, { ip }) => handler({ ...input, ip }));
    },

    /** Where users reach this server. Known only once it listens. */
    publicUrl(): string {
      return (
        services.settings.PUBLIC_URL ?? `http://localhost:${new URL(app.listeningOrigin).port}`
      );
    },

    onClose(cleanUp: () => Promise<void>) {
      app.addHook('onClose', cleanUp);
    },
  };
}
